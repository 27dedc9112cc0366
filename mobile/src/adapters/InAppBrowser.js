import {useRef} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {WebView} from 'react-native-webview';

import ErrorState from '../../components/ErrorState';
import SheetHeader from '../../components/overlays/SheetHeader';
import SkeletonList from '../../components/SkeletonList';
import {useThemedStyles} from '../theme/useThemedStyles';

const CONNECTION_ERROR = {status: null, code: 'network_error'};

const InAppBrowser = ({url, title, onClose}) => {
  const styles = useThemedStyles(createStyles);
  const webViewRef = useRef(null);
  const renderCover = content => <View style={[StyleSheet.absoluteFill, styles.cover]}>{content}</View>;

  return (
    <Modal animationType="slide" presentationStyle="pageSheet" allowSwipeDismissal onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.container}>
          <SheetHeader title={title} onClose={onClose} />
          <WebView
            ref={webViewRef}
            source={{uri: url}}
            startInLoadingState
            renderLoading={() => renderCover(<SkeletonList isPadded />)}
            renderError={() =>
              renderCover(<ErrorState error={CONNECTION_ERROR} onRetry={() => webViewRef.current.reload()} />)
            }
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {flex: 1, backgroundColor: colors.surface},
    cover: {backgroundColor: colors.background},
  });

export default InAppBrowser;
