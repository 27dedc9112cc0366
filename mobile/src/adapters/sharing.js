import {CachesDirectoryPath, exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {toBase64} from '@exodus/bytes/base64.js';
import Share from 'react-native-share';

const SHARED_FILES_DIRECTORY = `${CachesDirectoryPath}/shared-files`;

const deleteSharedFiles = async () => {
  if (await exists(SHARED_FILES_DIRECTORY)) {
    await unlink(SHARED_FILES_DIRECTORY);
  }
};

/** The name becomes part of a file URL, so it keeps only characters that need no escaping. */
const sanitizeFileName = fileName =>
  fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.]+/g, '-');

export const createSharing = () => {
  // The receiving app reads a file after the share sheet has closed, so it stays until sign-out or the next launch.
  const cleanup = Promise.allSettled([deleteSharedFiles()]);

  return {
    deleteSharedFiles,
    async shareFile({fileName, mimeType, bytes}) {
      const filePath = `${SHARED_FILES_DIRECTORY}/${sanitizeFileName(fileName)}`;
      await cleanup;
      await mkdir(SHARED_FILES_DIRECTORY);
      await writeFile(filePath, toBase64(bytes), 'base64');
      await Share.open({url: `file://${filePath}`, type: mimeType, failOnCancel: false});
    },
    async shareText({title, text}) {
      // `title` labels only Android's share sheet. A mail app receives `subject`.
      await Share.open({title, subject: title, message: text, failOnCancel: false});
    },
  };
};
