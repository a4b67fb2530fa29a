import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// The library's Android FileProvider exposes the cache directory, which is also never backed up.
const SHARED_FILES_DIRECTORY = `${CachesDirectoryPath}/shared`;

async function deleteSharedFiles() {
  if (await exists(SHARED_FILES_DIRECTORY)) {
    await unlink(SHARED_FILES_DIRECTORY);
  }
}

async function shareText(text) {
  await Share.open({ message: text, failOnCancel: false });
}

/** @returns {import('../types').SharingService} */
export function createSharingService() {
  // The receiving app can read a file after Share.open resolves, so deletion waits for a launch.
  const pendingDeletion = deleteSharedFiles().catch(error => {
    console.warn(`Could not delete ${SHARED_FILES_DIRECTORY}`, error);
  });

  async function shareFile({ name, mimeType, content }) {
    const path = `${SHARED_FILES_DIRECTORY}/${name}`;
    await pendingDeletion;
    await mkdir(SHARED_FILES_DIRECTORY);
    await writeFile(path, content, 'utf8');
    await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
  }

  return { shareText, shareFile };
}
