import {
  captureScreen,
  chooseOption,
  connectApi,
  openTab,
  pressButton,
  readData,
  test,
} from '../support';

const COMPLIANCE_PATH = '/properties/{id}/compliance';

test('manager reports and compliance', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  await openTab(phone, 'Reports');
  await captureScreen(phone, 'reports/list');

  await pressButton(phone, /^Compliance/);
  await captureScreen(phone, 'reports/compliance');
  await phone.page.getByText('Nights serviced').hover();
  await phone.page.mouse.wheel(0, 1000);
  await captureScreen(phone, 'reports/violations');
  await pressButton(phone, '4 weeks');
  await captureScreen(phone, 'reports/date-range');
  await phone.page.getByRole('radio', { name: 'This month' }).click();
  await pressButton(phone, 'Back');

  await pressButton(phone, /^Alder Creek · Jan 6/);
  await pressButton(phone, /^See this night/);
  await captureScreen(phone, 'reports/night');
});

test('report states', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  const restoreRoute = await phone.holdRoute('/reports');
  await openTab(phone, 'Reports');
  await captureScreen(phone, 'reports/loading');
  await restoreRoute();

  await phone.stubRoute('/reports', { items: [], nextCursor: null });
  await phone.restart();
  await openTab(phone, 'Reports');
  await captureScreen(phone, 'reports/empty');

  await phone.updateSettings({ isOnline: false });
  await pressButton(phone, /^Compliance/);
  await phone.page.getByText('This will load as soon as').waitFor();
  await captureScreen(phone, 'reports/offline');
});

test('report and compliance errors', async ({ openPhone }) => {
  const phone = await openPhone('manager');
  const retryButton = phone.page.getByRole('button', { name: 'Retry' });
  const restoreReports = await phone.failRoute('/reports');
  await openTab(phone, 'Reports');
  await retryButton.waitFor();
  await captureScreen(phone, 'reports/error');
  await restoreReports();
  await phone.restart();
  await openTab(phone, 'Reports');

  const restoreCompliance = await phone.failRoute(COMPLIANCE_PATH);
  const releaseCompliance = await phone.holdRoute(COMPLIANCE_PATH);
  await pressButton(phone, /^Compliance/);
  await captureScreen(phone, 'reports/compliance-loading');
  await releaseCompliance();
  await retryButton.waitFor();
  await captureScreen(phone, 'reports/compliance-error');

  await restoreCompliance();
  await pressButton(
    phone,
    '4 weeks',
    'Previous month',
    'Previous month',
    'Previous month',
  );
  await chooseOption(phone, /October 1,/);
  await pressButton(phone, 'Done');
  await captureScreen(phone, 'reports/compliance-empty');
});

test('admin delivery status', async ({ openPhone }) => {
  const api = await connectApi('admin');
  const { items } = await readData(api.GET('/reports'));
  const phone = await openPhone('admin');
  await phone.stubRoute('/reports', {
    nextCursor: null,
    items: items.map((report, index) =>
      index > 0
        ? report
        : {
            ...report,
            propertyName: 'The Residences at Willow Creek Crossing',
            revision: 2,
            earlierRevisions: [{ id: report.id, revision: 1 }],
            deliveries: [
              ...(report.deliveries ?? []),
              {
                managerId: report.id,
                managerName: 'Priya Raman',
                managerEmail: 'priya.raman@willowcreekresidences.example',
                status: 'failed' as const,
                acceptedAt: null,
              },
            ],
          },
    ),
  });
  await phone.stubRoute('/report-failures', {
    items: items.slice(-1).map(report => ({ ...report, willRetry: false })),
  });
  await openTab(phone, 'Setup');
  await pressButton(phone, /^Nightly reports/);
  await captureScreen(phone, 'reports/admin');

  await pressButton(phone, 'Email failed Corrected');
  await captureScreen(phone, 'reports/deliveries');
});
