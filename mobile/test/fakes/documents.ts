import type { DocumentKey, Documents, EmailDraft, PdfSource } from '@/services/documents/types';

export interface FakeDocuments extends Documents {
  /** Keyed by `accountId/fileName`. */
  storedPdfs: Map<string, PdfSource>;
  sharedPdfs: PdfSource[];
  emailDrafts: (EmailDraft & { attachment: PdfSource })[];
  hasMailAccount: boolean;
}

function getPath({ accountId, fileName }: DocumentKey): string {
  return `${accountId}/${fileName}`;
}

export function createFakeDocumentServices(): { documents: FakeDocuments } {
  const storedPdfs = new Map<string, PdfSource>();

  function readPdf(key: DocumentKey): PdfSource {
    const source = storedPdfs.get(getPath(key));
    if (!source) throw new Error(`No PDF is stored at ${getPath(key)}`);
    return source;
  }

  const documents: FakeDocuments = {
    storedPdfs,
    sharedPdfs: [],
    emailDrafts: [],
    hasMailAccount: true,
    createPdf: async (key, source) => void storedPdfs.set(getPath(key), source),
    hasPdf: async (key) => storedPdfs.has(getPath(key)),
    previewPdf: async (key) => void readPdf(key),
    sharePdf: async (key) => void documents.sharedPdfs.push(readPdf(key)),
    async emailPdf(key, draft) {
      if (documents.hasMailAccount)
        documents.emailDrafts.push({ ...draft, attachment: readPdf(key) });
      return documents.hasMailAccount;
    },
    deletePdf: async (key) => void storedPdfs.delete(getPath(key)),
    deleteAllPdfs: async () => storedPdfs.clear(),
  };
  return { documents };
}
