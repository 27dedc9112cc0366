import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import {SPACING} from '../../src/theme/scales';

/** `consequences` is `[{icon, title, text}]`. Unlike a ListRow's subtitle, `text` is never truncated. */
const DeletionWarning = ({consequences}) => (
  <>
    <Banner tone="error" title="This can’t be undone." />
    <RowGroup>
      {consequences.map(({icon, title, text}) => (
        <Row key={title} gap="lg">
          <IconTile icon={icon} tone="neutral" />
          <View style={styles.text}>
            <AppText variant="titleSmall">{title}</AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {text}
            </AppText>
          </View>
        </Row>
      ))}
    </RowGroup>
  </>
);

const styles = StyleSheet.create({
  text: {flex: 1, paddingVertical: SPACING.lg},
});

export default DeletionWarning;
