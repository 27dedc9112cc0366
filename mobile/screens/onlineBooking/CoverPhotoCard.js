import {Image, StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import PrimaryButton from '../../components/PrimaryButton';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useDeleteBookingPagePhotoMutation, useUpdateBookingPagePhotoMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {RADIUS} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

const CoverPhotoCard = () => {
  const styles = useThemedStyles(createStyles);
  const {photoUrl} = useSession().business;
  const {imagePicker, serverUrl} = useAdapters();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const removeDialog = useDisclosure();
  const [updatePhoto] = useUpdateBookingPagePhotoMutation();
  const [deletePhoto] = useDeleteBookingPagePhotoMutation();

  const [uploadPhoto, isUploading] = useAsyncAction(async () => {
    const photoUpload = await imagePicker.pickImage();
    if (photoUpload) {
      await updatePhoto({photoUpload}).unwrap();
      showSnackbar('Photo saved');
    }
  });

  const removePhoto = async () => {
    await deletePhoto().unwrap();
    showSnackbar('Photo removed');
  };

  return (
    <Card>
      {photoUrl && <Image alt="Your cover photo" source={{uri: serverUrl + photoUrl}} style={styles.photo} />}
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {isOnline
          ? 'A wide photo of your room works best. We remove its location data.'
          : 'Connect to change your photo.'}
      </AppText>
      <Columns>
        <PrimaryButton
          icon="image-outline"
          label={photoUrl ? 'Replace' : 'Add a cover photo'}
          isTonal
          isBusy={isUploading}
          isDisabled={!isOnline}
          onPress={uploadPhoto}
        />
        {photoUrl && (
          <PrimaryButton label="Remove" tone="neutral" isTonal isDisabled={!isOnline} onPress={removeDialog.open} />
        )}
      </Columns>
      <ConfirmDialog
        isOpen={removeDialog.isOpen}
        onClose={removeDialog.close}
        title="Remove your cover photo?"
        text="Your page will show the standard illustration instead."
        confirmLabel="Remove photo"
        isDestructive
        onConfirm={removePhoto}
      />
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    photo: {width: '100%', aspectRatio: 2.2, borderRadius: RADIUS.input, backgroundColor: colors.surfaceVariant},
  });

export default CoverPhotoCard;
