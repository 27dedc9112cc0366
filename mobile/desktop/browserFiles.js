import {toBase64} from '@exodus/bytes/base64.js';

const readBytes = async file => new Uint8Array(await file.arrayBuffer());

const promptForFile = acceptedTypes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: acceptedTypes});
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

export const filePicker = {
  async pickFile() {
    const file = await promptForFile('');
    return file && {name: file.name, byteCount: file.size, readBytes: () => readBytes(file)};
  },
};

export const imagePicker = {
  async pickImage() {
    const file = await promptForFile('image/jpeg,image/png,image/webp');
    return file && {base64: toBase64(await readBytes(file))};
  },
};

export const downloadFile = async ({fileName, mimeType, bytes}) => {
  const objectUrl = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  Object.assign(document.createElement('a'), {href: objectUrl, download: fileName}).click();
  URL.revokeObjectURL(objectUrl);
};
