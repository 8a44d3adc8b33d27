import type { NightlyReport } from '../../src/services/reportQueries';
import { connectApi, readData, test } from '../support';
import { capturePdf } from '../support/documentScreenshots';

const REPORT_PREDICATES: Record<string, (report: NightlyReport) => boolean> = {
  'small-property': report => report.unitCount === 24,
  'large-property': report =>
    report.unitCount === 600 &&
    report.skippedCount > 0 &&
    report.issueCount > 0,
  'not-serviced': report => !report.isServiced,
};

for (const [name, isMatch] of Object.entries(REPORT_PREDICATES)) {
  test(`report PDF: ${name}`, async () => {
    const api = await connectApi('admin');
    const { items } = await readData(
      api.GET('/reports', { params: { query: { limit: 200 } } }),
    );
    const report = items.find(isMatch);
    if (!report) {
      throw new Error(`the seed has no report for "${name}"`);
    }
    const pdf = await readData(
      api.GET('/reports/{id}/pdf', {
        params: { path: { id: report.id } },
        parseAs: 'arrayBuffer',
      }),
    );
    await capturePdf(pdf, `report-${name}`);
  });
}
