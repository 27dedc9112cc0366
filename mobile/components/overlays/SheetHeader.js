import {StyleSheet} from 'react-native';

import {SPACING} from '../../src/theme/scales';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Row from '../Row';

const SheetHeader = ({title, onClose}) => (
  <Row style={styles.header}>
    <AppText role="heading" variant="titleLarge" style={styles.title}>
      {title}
    </AppText>
    <IconButton icon="close" label={`Close ${title}`} color="onSurfaceVariant" onPress={onClose} />
  </Row>
);

const styles = StyleSheet.create({
  header: {paddingLeft: SPACING.page, paddingRight: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.xs},
  title: {flex: 1},
});

export default SheetHeader;
