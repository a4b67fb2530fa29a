import { createFailureSwitch } from './failureSwitch';

export function createFakeSharing() {
  const { setFailing, throwIfFailing } = createFailureSwitch('the share sheet');
  const sharedTexts = [];
  const sharedFiles = [];

  return {
    async shareText(text) {
      throwIfFailing();
      sharedTexts.push(text);
    },
    async shareFile(file) {
      throwIfFailing();
      sharedFiles.push(file);
    },

    sharedTexts,
    sharedFiles,
    setFailing,
  };
}
