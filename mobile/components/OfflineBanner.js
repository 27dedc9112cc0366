import {View} from 'react-native';

import Banner from './Banner';
import {useIsOnline} from '../src/offline/useIsOnline';

/** Renders nothing while the app is online and in sync. `subject` names what the screen shows: "your calendar". */
const OfflineBanner = ({subject, style}) =>
  useIsOnline() ? null : (
    <View style={style}>
      <Banner icon="cloud-off-outline" title="You’re offline." text={`Showing ${subject}.`} />
    </View>
  );

export default OfflineBanner;
