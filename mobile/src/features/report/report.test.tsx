import { createSave, type RecordWrite } from '@evenweek/domain';
import {
  buildDoseLog,
  buildMealLog,
  buildMeasurement,
  buildMedication,
  buildProfile,
  buildSymptomLog,
} from '@evenweek/domain/test';
import { act, screen } from '@testing-library/react-native';

import { renderReportHtml } from './document/renderReportHtml';
import { readMonthlyReport } from './queries';
import { createMember, renderApp, type MemberOptions } from '../../../test/renderApp';

const PAST_REPORT = createSave('report', {
  id: '2026-12',
  month: '2026-12',
  createdAtMs: Date.parse('2027-01-02'),
});

async function renderJanuary(records: RecordWrite[]) {
  const { store } = await createMember({ records });
  return renderReportHtml(
    await readMonthlyReport(store.db, '2027-01', '2027-01-11'),
    'member@example.com',
  );
}

async function generateReport(options: MemberOptions = {}) {
  const app = await renderApp({ url: '/report', ...options });
  await app.user.press(await screen.findByRole('button', { name: 'Generate PDF' }));
  await screen.findByText('January 2027 report');
  return app;
}

describe('the report document', () => {
  const text = '<b>Pen</b> & "cold"';

  it.each([
    ['a dose note', createSave('doseLog', buildDoseLog({ note: text }))],
    ['a symptom note', createSave('symptomLog', buildSymptomLog({ note: text }))],
    ['a medicine name', createSave('medication', buildMedication({ name: text }))],
  ])('keeps %s as text', async (_, record) => {
    const html = await renderJanuary([record]);

    expect(html).toContain('&#60;b&#62;Pen&#60;/b&#62; &#38; &#34;cold&#34;');
    expect(html).not.toContain(text);
  });

  it('says that nothing was logged instead of showing zeros', async () => {
    const html = await renderJanuary([]);

    expect(html.match(/None logged/g)).toHaveLength(4);
    expect(html).not.toMatch(/NaN|undefined|Infinity/);
  });

  it('lists a severe symptom with its date', async () => {
    const html = await renderJanuary([
      createSave('symptomLog', buildSymptomLog({ symptom: 'vomiting', severity: 3 })),
    ]);

    expect(html).toContain('vomiting (11 Jan)');
  });

  it('carries the disclaimer', async () => {
    expect(await renderJanuary([])).toContain('never recommends a dose');
  });

  it('counts a late meal in Los Angeles on its local date', async () => {
    const meal = buildMealLog({
      eatenAtMs: Date.parse('2026-07-11T03:30Z'),
      localDate: '2026-07-10',
    });
    const { store } = await createMember({ records: [createSave('mealLog', meal)] });

    const report = await readMonthlyReport(store.db, '2026-07', '2027-01-11');

    expect(report.protein.days).toEqual([{ localDate: '2026-07-10', value: 20 }]);
  });
});

describe('the Report screen', () => {
  it('lists a generated report', async () => {
    const { user } = await generateReport();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(
      await screen.findByRole('button', { name: 'January 2027, Made today' }),
    ).toBeOnTheScreen();
  });

  it('uses Letter paper in the United States', async () => {
    const { services } = await generateReport({
      records: [createSave('profile', buildProfile({ region: 'US' }))],
    });

    expect([...services.documents.storedPdfs.values()]).toMatchObject([{ paperSize: 'letter' }]);
  });

  it('attaches the PDF to an email', async () => {
    const { user, services } = await generateReport();

    await user.press(screen.getByRole('button', { name: 'Email it' }));

    expect(services.documents.emailDrafts).toMatchObject([
      { subject: 'My report for January 2027' },
    ]);
  });

  it('points to sharing when the phone has no mail account', async () => {
    const { user, services } = await generateReport();
    services.documents.hasMailAccount = false;

    await user.press(screen.getByRole('button', { name: 'Email it' }));

    expect(await screen.findByText('No mail account on this phone')).toBeOnTheScreen();
  });

  it('deletes the file with the report', async () => {
    const { user, services } = await generateReport();

    await user.press(screen.getByRole('button', { name: 'Delete report' }));

    expect(services.documents.storedPdfs.size).toBe(0);
  });

  it('lets a lapsed member share a report that another device made', async () => {
    const { user, services } = await renderApp({
      url: '/report',
      records: [PAST_REPORT],
      isPremium: false,
    });
    await user.press(await screen.findByRole('button', { name: /^December 2026/ }));

    await user.press(await screen.findByRole('button', { name: 'Share PDF' }));

    expect(services.documents.sharedPdfs).toMatchObject([
      { html: expect.stringContaining('December 2026') },
    ]);
  });

  it('renders the PDF again after another device has regenerated the report', async () => {
    const { user, services, store } = await generateReport();
    const newerReport = { id: '2027-01', month: '2027-01', createdAtMs: Date.now() + 1 };
    await act(() =>
      store.writeRecords([
        createSave('measurement', buildMeasurement({ localDate: '2027-01-11', value: 87.3 })),
        createSave('report', newerReport),
      ]),
    );

    await user.press(screen.getByRole('button', { name: 'Share PDF' }));

    expect(services.documents.sharedPdfs).toMatchObject([
      { html: expect.stringContaining('87.3') },
    ]);
  });

  it('shows a failure to render', async () => {
    const { user, services } = await renderApp({ url: '/report' });
    services.documents.createPdf = () => Promise.reject(new Error('No space left on device'));

    await user.press(await screen.findByRole('button', { name: 'Generate PDF' }));

    expect(await screen.findByText('The PDF couldn’t be made')).toBeOnTheScreen();
  });
});
