import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import ListRow from './ListRow';

/** A ListRow that toggles when any part of it is pressed. */
const SwitchRow = ({value, onChange, ...rowProps}) => (
  <ListRow
    role="switch"
    aria-checked={value}
    hasChevron={false}
    onPress={() => onChange(!value)}
    trailing={
      <View aria-hidden inert style={styles.indicator}>
        <Switch value={value} />
      </View>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});

export default SwitchRow;
