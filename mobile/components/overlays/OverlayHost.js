import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

import {OverlayContext} from './overlayContext';

/** Renders each Overlay above `children`. Screen readers skip `children` while one is open. */
const OverlayHost = ({children}) => {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;

  const registerOverlay = useCallback(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
});

export default OverlayHost;
