import type { PaperSize } from '@evenweek/domain';
import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentKey, DocumentServices } from './types';

const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'reports');
}

function getFile({ accountId, fileName }: DocumentKey): File {
  return new File(getRootDirectory(), accountId, fileName);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** On iOS, closing the print preview without printing rejects with this code. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createDeviceDocumentServices(): DocumentServices {
  return {
    documents: {
      async createPdf(key, { html, paperSize, marginPt }) {
        // iOS takes its margins from this option, and Android from the document's @page rule.
        const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
        const { uri } = await printToFileAsync({ html, margins, ...PAGE_SIZES_PT[paperSize] });
        const file = getFile(key);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        await new File(uri).move(file, { overwrite: true });
      },
      hasPdf: async (key) => getFile(key).exists,
      async previewPdf(key) {
        try {
          await printAsync({ uri: getFile(key).uri });
        } catch (error) {
          if (!isPrintCancellation(error)) throw error;
        }
      },
      sharePdf: (key) =>
        shareAsync(getFile(key).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
      async emailPdf(key, draft) {
        if (!(await MailComposer.isAvailableAsync())) return false;
        await MailComposer.composeAsync({ ...draft, attachments: [getFile(key).uri] });
        return true;
      },
      deletePdf: async (key) => deleteIfPresent(getFile(key)),
      deleteAllPdfs: async () => deleteIfPresent(getRootDirectory()),
    },
  };
}
