import type { FileServices } from '@/services/files/types';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The browser's file dialog stands in for the picker, and a download for the share sheet. */
export function createStandInFileServices(): FileServices {
  let sharedUrl = '';

  function downloadBlob(name: string, blob: Blob): void {
    URL.revokeObjectURL(sharedUrl);
    sharedUrl = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
  }

  return {
    files: {
      async pickTextFile(maximumByteCount) {
        const file = await chooseFile();
        if (!file) return { status: 'cancelled' };
        if (file.size > maximumByteCount) return { status: 'tooLarge' };
        return { status: 'picked', file: { name: file.name, text: await file.text() } };
      },
      async shareTextFile({ name, text }, mimeType) {
        downloadBlob(name, new Blob([text], { type: mimeType }));
      },
      async shareZipFile(name, writeContent) {
        const chunks: BlobPart[] = [];
        const result = await writeContent((bytes) => void chunks.push(bytes.slice()));
        downloadBlob(name, new Blob(chunks, { type: 'application/zip' }));
        return result;
      },
      deleteSharedFiles: async () => URL.revokeObjectURL(sharedUrl),
    },
  };
}
