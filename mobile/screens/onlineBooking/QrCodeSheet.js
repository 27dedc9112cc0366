import {Image, StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import OfflineNotice from '../../components/OfflineNotice';
import BottomSheet from '../../components/overlays/BottomSheet';
import PrimaryButton from '../../components/PrimaryButton';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useFileShare} from '../../src/hooks/useFileShare';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {RADIUS} from '../../src/theme/scales';

const QR_CODE_SIZE = 240;

const QrCodeSheet = ({qrCodePath, ...sheetProps}) => {
  const {serverUrl} = useAdapters();
  const isOnline = useIsOnline();
  const shareServerFile = useFileShare();
  const [shareImage, isSharing] = useAsyncAction(() =>
    shareServerFile({url: qrCodePath, fileName: 'booking-qr-code.png', mimeType: 'image/png'}),
  );

  return (
    <BottomSheet
      title="QR code"
      footer={<PrimaryButton label="Share or print" isBusy={isSharing} isDisabled={!isOnline} onPress={shareImage} />}
      {...sheetProps}>
      {isOnline ? (
        <Image alt="QR code for your booking page" source={{uri: serverUrl + qrCodePath}} style={styles.qrCode} />
      ) : (
        <OfflineNotice text="Connect to load your QR code." />
      )}
      <AppText color="onSurfaceVariant" isCentered>
        Put it on your front desk, cards and flyers. A phone’s camera opens your booking page.
      </AppText>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  qrCode: {alignSelf: 'center', width: QR_CODE_SIZE, height: QR_CODE_SIZE, borderRadius: RADIUS.card},
});

export default QrCodeSheet;
