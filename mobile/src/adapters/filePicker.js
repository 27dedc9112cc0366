import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';

// The picker returns percent-encoded URIs, which the fs library does not decode, so the copy gets a plain name.
const LOCAL_COPY_NAME = 'picked-file';

const readPickedFile = async ({uri, isVirtual}) => {
  // A virtual file, such as a spreadsheet in Android's Drive provider, has no bytes until it is converted.
  const file = {uri, fileName: LOCAL_COPY_NAME, ...(isVirtual && {convertVirtualFileToType: 'text/csv'})};
  const [copy] = await keepLocalCopy({files: [file], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed with copyError=${copy.copyError}`);
  }
  try {
    return fromBase64(await readFile(copy.localUri, 'base64'));
  } finally {
    await unlink(copy.localUri);
  }
};

export const filePicker = {
  // Every type can be picked: providers label CSV files inconsistently, and the importer explains a wrong format.
  async pickFile() {
    try {
      const [pickedFile] = await pick({allowVirtualFiles: true});
      return {
        name: pickedFile.name ?? '',
        byteCount: pickedFile.size ?? 0,
        readBytes: () => readPickedFile(pickedFile),
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
