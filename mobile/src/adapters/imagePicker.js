import {launchImageLibrary} from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  includeBase64: true,
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.9,
  // Makes iOS convert HEIC photos to JPEG.
  assetRepresentationMode: 'compatible',
};

export const imagePicker = {
  async pickImage() {
    const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary(PICKER_OPTIONS);
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode} errorMessage=${errorMessage}`);
    }
    if (didCancel) {
      return null;
    }
    // When iOS cannot load the photo, such as one in iCloud while offline, the asset has no data and no errorCode.
    const [{base64}] = assets;
    if (!base64) {
      throw new Error('launchImageLibrary returned an asset without base64');
    }
    return {base64};
  },
};
