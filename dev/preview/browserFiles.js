export function downloadFile({ name, mimeType, content }) {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** @type {import('../../src/services/types').DocumentsService['pickDocument']} */
export function pickDocument() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ sizeBytes: file.size, readText: () => file.text() });
    });
    input.click();
  });
}
