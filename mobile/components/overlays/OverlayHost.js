import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

import {OverlayContext} from './overlayContext';
import {useRegistration} from '../../src/hooks/useRegistration';

/** Renders each Overlay above `children`. Screen readers and the Tab key skip `children` while one is open. */
const OverlayHost = ({children}) => {
  const [isCovered, registerOverlay] = useRegistration();

  return (
    <OverlayContext value={registerOverlay}>
      <Portal.Host>
        <View
          collapsable={false}
          inert={isCovered}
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
