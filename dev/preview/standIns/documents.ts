import type { DocumentKey, DocumentServices } from '@/services/documents/types';

const STORAGE_PREFIX = 'document/';

function getStorageKey({ accountId, fileName }: DocumentKey): string {
  return `${STORAGE_PREFIX}${accountId}/${fileName}`;
}

async function openInTab(key: DocumentKey): Promise<void> {
  const html = localStorage.getItem(getStorageKey(key));
  if (html === null) throw new Error(`No document is stored as ${key.fileName}`);
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** A page cannot render a PDF, so this keeps the HTML and opens it in a tab, to print from there. */
export function createStandInDocumentServices(): DocumentServices {
  return {
    documents: {
      async createPdf(key, { html, paperSize }) {
        const pageStyle = `<style>
          @page { size: ${paperSize} }
          @media screen { body { max-width: 531pt; margin: 32pt auto } }
        </style>`;
        localStorage.setItem(getStorageKey(key), html.replace('</head>', `${pageStyle}</head>`));
      },
      hasPdf: async (key) => localStorage.getItem(getStorageKey(key)) !== null,
      previewPdf: openInTab,
      sharePdf: openInTab,
      emailPdf: async () => false,
      deletePdf: async (key) => localStorage.removeItem(getStorageKey(key)),
      async deleteAllPdfs() {
        for (const storageKey of Object.keys(localStorage)) {
          if (storageKey.startsWith(STORAGE_PREFIX)) localStorage.removeItem(storageKey);
        }
      },
    },
  };
}
