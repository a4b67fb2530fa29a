import { createFailureSwitch } from './failureSwitch';

export function createFakeDocuments() {
  const { setFailing, throwIfFailing } = createFailureSwitch('readText');
  let pickedDocument = null;

  return {
    async pickDocument() {
      if (!pickedDocument) {
        return null;
      }
      const { content, sizeBytes = new Blob([content]).size } = pickedDocument;
      return {
        sizeBytes,
        async readText() {
          throwIfFailing();
          return content;
        },
      };
    },

    setFailing,
    /** @param {{content: string, sizeBytes?: number | null} | null} value Null cancels the picker. */
    setDocument(value) {
      pickedDocument = value;
    },
  };
}
