import {useRef} from 'react';
import {Modal, Platform, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {WebView} from 'react-native-webview';

import ErrorState from '../../components/ErrorState';
import SheetHeader from '../../components/overlays/SheetHeader';
import SkeletonList from '../../components/SkeletonList';
import {OFFLINE_ERROR} from '../api/apiErrors';
import {useThemedStyles} from '../theme/useThemedStyles';

const InAppBrowser = ({url, title, onClose}) => {
  const styles = useThemedStyles(createStyles);
  const webViewRef = useRef(null);
  const renderCover = content => <View style={[StyleSheet.absoluteFill, styles.cover]}>{content}</View>;

  return (
    <Modal animationType="slide" presentationStyle="pageSheet" allowSwipeDismissal onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.container}>
          <SheetHeader title={title} onClose={onClose} />
          {/* An edge-to-edge Android window does not resize for the keyboard. WKWebView avoids it by itself. */}
          <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.container}>
            <WebView
              ref={webViewRef}
              source={{uri: url}}
              startInLoadingState
              renderLoading={() => renderCover(<SkeletonList isPadded />)}
              renderError={() =>
                renderCover(<ErrorState error={OFFLINE_ERROR} onRetry={() => webViewRef.current.reload()} />)
              }
            />
          </KeyboardAvoidingView>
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
