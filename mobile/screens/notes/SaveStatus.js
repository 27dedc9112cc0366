import {StyleSheet} from 'react-native';

import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import {SPACING} from '../../src/theme/scales';

const DISPLAYS_BY_STATUS = {
  saving: {icon: 'cloud-upload-outline', label: 'Saving…', color: 'onSurfaceMuted'},
  saved: {icon: 'cloud-check-outline', label: 'Draft saved', color: 'onSurfaceMuted'},
  queued: {icon: 'cloud-off-outline', label: 'Saved on this device', color: 'warning'},
  failed: {icon: 'alert-circle-outline', label: 'Not saved', color: 'error'},
};

const SaveStatus = ({status}) => {
  const {icon, label, color} = DISPLAYS_BY_STATUS[status];
  return (
    <Row gap="xs" style={styles.status}>
      <AppIcon name={icon} size={16} color={color} />
      <AppText variant="bodySmall" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  status: {paddingRight: SPACING.sm},
});

export default SaveStatus;
