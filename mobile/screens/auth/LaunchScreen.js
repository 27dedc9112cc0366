import {StyleSheet, View} from 'react-native';

import BrandMark from '../../components/BrandMark';
import ErrorState from '../../components/ErrorState';
import ScreenLayout from '../../components/ScreenLayout';

/** Shown while the stored session is restored. */
const LaunchScreen = ({sessionQuery}) => (
  <ScreenLayout>
    {sessionQuery.isError ? (
      <ErrorState error={sessionQuery.error} onRetry={sessionQuery.refetch} />
    ) : (
      <View accessible role="progressbar" aria-label="Loading" style={styles.mark}>
        <BrandMark size={96} />
      </View>
    )}
  </ScreenLayout>
);

const styles = StyleSheet.create({
  mark: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default LaunchScreen;
