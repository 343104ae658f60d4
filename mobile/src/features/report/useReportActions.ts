import {
  createDeletion,
  createSave,
  formatReportMonth,
  type PaperSize,
  type ReportMonth,
} from '@evenweek/domain';

import { readLocalValue, writeLocalValue, type LocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { useAccount } from '@/features/account/sessionManager';
import { writeWithUndo } from '@/features/undo/undo';
import { getCurrentMoment } from '@/services/clock';
import type { DocumentKey } from '@/services/documents/types';
import { useServices } from '@/services/services';

import { renderReportHtml } from './document/renderReportHtml';
import { REPORT_MARGIN_PT } from './document/reportStyles';
import { readMonthlyReport, readReportCreatedAtMs } from './queries';

export interface ReportActions {
  generateReport: (month: ReportMonth) => Promise<void>;
  previewReport: (month: ReportMonth) => Promise<void>;
  shareReport: (month: ReportMonth) => Promise<void>;
  /** Returns false when the phone has no mail account. */
  emailReport: (month: ReportMonth) => Promise<boolean>;
  deleteReport: (month: ReportMonth) => Promise<void>;
}

/** When this device last rendered the PDF of `month`. */
function getRenderedAtValue(month: ReportMonth): LocalValue<number> {
  return { key: `reportRenderedAtMs:${month}`, defaultValue: 0 };
}

export function useReportActions(paperSize: PaperSize): ReportActions {
  const store = useStore();
  const account = useAccount();
  const { documents, locale } = useServices();

  function getKey(month: ReportMonth): DocumentKey {
    return { accountId: account.id, fileName: `Evenweek-report-${month}.pdf` };
  }

  async function renderPdf(month: ReportMonth): Promise<void> {
    const { today, nowMs } = getCurrentMoment(locale);
    const html = renderReportHtml(await readMonthlyReport(store.db, month, today), account.email);
    await documents.createPdf(getKey(month), { html, paperSize, marginPt: REPORT_MARGIN_PT });
    await writeLocalValue(store, getRenderedAtValue(month), nowMs);
  }

  async function generateReport(month: ReportMonth): Promise<void> {
    const { nowMs } = getCurrentMoment(locale);
    await renderPdf(month);
    await store.writeRecords([createSave('report', { id: month, month, createdAtMs: nowMs })]);
  }

  /** The list of reports syncs but the files do not, so a listed report's file can be missing or outdated. */
  async function ensurePdf(month: ReportMonth): Promise<DocumentKey> {
    const renderedAtMs = await readLocalValue(store.db, getRenderedAtValue(month));
    const isOutdated = renderedAtMs < (await readReportCreatedAtMs(store.db, month));
    if (isOutdated || !(await documents.hasPdf(getKey(month)))) await renderPdf(month);
    return getKey(month);
  }

  return {
    generateReport,
    previewReport: async (month) => documents.previewPdf(await ensurePdf(month)),
    shareReport: async (month) => documents.sharePdf(await ensurePdf(month)),
    emailReport: async (month) =>
      documents.emailPdf(await ensurePdf(month), {
        subject: `My report for ${formatReportMonth(month)}`,
        body: `Hello,\n\nMy doses, weight, protein and symptoms for ${formatReportMonth(month)} are attached.`,
      }),
    async deleteReport(month) {
      await documents.deletePdf(getKey(month));
      await writeWithUndo(store, [createDeletion('report', month)], 'Report deleted');
    },
  };
}
