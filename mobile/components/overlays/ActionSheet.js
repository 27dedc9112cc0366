import {View} from 'react-native';

import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';

/** A menu. Each of `actions` holds ListRow props, and falsy entries are skipped. Choosing one closes the sheet. */
const ActionSheet = ({actions, onClose, ...sheetProps}) => (
  <BottomSheet onClose={onClose} {...sheetProps}>
    <View>
      {actions.filter(Boolean).map(({onPress, ...rowProps}) => (
        <ListRow
          key={rowProps.title}
          hasChevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </View>
  </BottomSheet>
);

export default ActionSheet;
