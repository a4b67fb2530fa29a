import { readFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, pick, types } from '@react-native-documents/picker';

// readFile takes Android's content:// URI as it is, but does not percent-decode iOS's file:// URL.
function readDocumentText(uri) {
  return readFile(uri.startsWith('file://') ? decodeURIComponent(uri) : uri, 'utf8');
}

async function pickDocument() {
  try {
    // Android providers report a JSON file under several MIME types, so a filter could hide it.
    const [{ uri, size }] = await pick({ mode: 'import', type: [types.allFiles] });
    return { sizeBytes: size ?? null, readText: () => readDocumentText(uri) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** @returns {import('../types').DocumentsService} */
export function createDocumentsService() {
  return { pickDocument };
}
