import type { PaperSize } from '@evenweek/domain';

/** Identifies a stored PDF. Recipients see `fileName`. */
export interface DocumentKey {
  accountId: string;
  fileName: string;
}

export interface PdfSource {
  html: string;
  paperSize: PaperSize;
  marginPt: number;
}

export interface EmailDraft {
  subject: string;
  body: string;
}

export interface Documents {
  /** Renders and stores a PDF, replacing any with the same `key`. Needs no network. */
  createPdf: (key: DocumentKey, source: PdfSource) => Promise<void>;
  hasPdf: (key: DocumentKey) => Promise<boolean>;
  /** Opens the system's print preview. */
  previewPdf: (key: DocumentKey) => Promise<void>;
  sharePdf: (key: DocumentKey) => Promise<void>;
  /** Opens a draft with the PDF attached. Returns false when the phone has no mail account. */
  emailPdf: (key: DocumentKey, draft: EmailDraft) => Promise<boolean>;
  deletePdf: (key: DocumentKey) => Promise<void>;
  /** Deletes the PDFs of every account on this device. */
  deleteAllPdfs: () => Promise<void>;
}

export interface DocumentServices {
  documents: Documents;
}
