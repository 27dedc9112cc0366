import {View} from 'react-native';

import AppText from '../../components/AppText';

const LabeledText = ({label, text}) => (
  <View>
    <AppText variant="bodySmall" color="onSurfaceMuted">
      {label}
    </AppText>
    <AppText selectable>{text}</AppText>
  </View>
);

export default LabeledText;
