import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildProperty } from '../../../test/factories';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import {
  buildComplianceSummary,
  buildReport,
} from '../../../test/reportFactories';
import type { NightlyReport } from '../../services/reportQueries';
import type { Schemas } from '../../types/api';

async function openReports(
  role: 'admin' | 'manager',
  reports: NightlyReport[],
  failures: Schemas['ReportFailure'][] = [],
) {
  const property = buildProperty();
  const app = await renderApp({
    role,
    setUp: ({ server }) => {
      server.setRoute('get', '/properties', () => ({
        items: [property],
        nextCursor: null,
      }));
      server.setRoute('get', '/reports', () => ({
        items: reports,
        nextCursor: null,
      }));
      server.setRoute('get', '/report-failures', () => ({ items: failures }));
      server.setRoute('post', '/report-failures/{id}/retry', () => {
        failures.pop();
      });
      server.setRoute('post', '/reports/{id}/resend', () => undefined);
      server.setRoute('get', '/properties/{id}/compliance', () =>
        buildComplianceSummary(),
      );
    },
  });
  await userEvent.press(
    await screen.findByRole('tab', {
      name: role === 'admin' ? 'Setup' : 'Reports',
    }),
  );
  if (role === 'admin') {
    await pressButton(/Nightly reports/);
  }
  return app;
}

describe('nightly reports', () => {
  it('says when the first report appears', async () => {
    await openReports('manager', []);

    expect(
      await screen.findByText('Reports appear after the first serviced night.'),
    ).toBeOnTheScreen();
  });

  it('shows the counts beside the percentage', async () => {
    await openReports('manager', [buildReport()]);

    expect(
      await screen.findByText('88.9% complete · 1 issue'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('8 collected · 1 no bin out · 1 not visited'),
    ).toBeOnTheScreen();
  });

  it('adds a report that is generated while the list is open', async () => {
    const reports: NightlyReport[] = [];
    const { server } = await openReports('manager', reports);
    await screen.findByText('No reports yet');

    reports.push(buildReport({ isServiced: false, issueCount: 0 }));
    act(() => server.publishChange({ topic: 'reports', propertyId: null }));

    expect(
      await screen.findByText('Not serviced · No issues'),
    ).toBeOnTheScreen();
  });

  it('passes the PDF to the share sheet', async () => {
    const { server, dependencies } = await openReports('manager', [
      buildReport(),
    ]);
    server.setRoute('get', '/reports/{id}/pdf', () => undefined);

    await pressButton('PDF for Alder Creek, Wed, Jan 6');

    await waitFor(() =>
      expect(dependencies.sharing.sharedFiles).toMatchObject([
        { name: 'alder-creek-2027-01-06.pdf' },
      ]),
    );
  });

  it('lets an admin resend a failed email', async () => {
    const delivery = {
      managerId: 'manager-1',
      managerName: 'Morgan Lee',
      managerEmail: 'morgan@example.com',
      status: 'failed',
      acceptedAt: null,
    } as const;
    await openReports('admin', [buildReport({ deliveries: [delivery] })]);

    await pressButton('Email failed');
    await pressButton('Resend, Morgan Lee');

    expect(
      await screen.findByText('Sending the report to Morgan Lee'),
    ).toBeOnTheScreen();
  });

  it('lets an admin retry a report that could not be generated', async () => {
    const { id, propertyId, propertyName, serviceDate } = buildReport();
    await openReports(
      'admin',
      [],
      [{ id, propertyId, propertyName, serviceDate, willRetry: false }],
    );

    await pressButton('Retry');

    await waitFor(() =>
      expect(screen.queryByText('Alder Creek · Wed, Jan 6')).toBeNull(),
    );
  });
});

describe('compliance', () => {
  it('shows the service record and the violations', async () => {
    await openReports('manager', []);

    await pressButton(/Compliance/);

    expect(await screen.findByText('26 of 27')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leaking bag, 2')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    const { dependencies } = await openReports('manager', []);
    await screen.findByText('Compliance');
    act(() => dependencies.connectivity.setOnline(false));

    await pressButton(/Compliance/);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('loads the dates of a chosen preset', async () => {
    const { server } = await openReports('manager', []);
    server.setRoute('get', '/properties/{id}/compliance', ({ query }) =>
      buildComplianceSummary(Object.fromEntries(query)),
    );
    await pressButton(/Compliance/);

    await pressButton('4 weeks');
    await pressControl('radio', 'Last month');

    expect(
      await screen.findByText(/Completion rate · Dec 1.*31/),
    ).toBeOnTheScreen();
  });

  it('passes the CSV file to the share sheet', async () => {
    const { server, dependencies } = await openReports('manager', []);
    server.setRoute('get', '/properties/{id}/compliance.csv', () => undefined);
    await pressButton(/Compliance/);

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(dependencies.sharing.sharedFiles).toMatchObject([
        { name: 'compliance-2026-12-11-to-2027-01-07.csv' },
      ]),
    );
  });
});
