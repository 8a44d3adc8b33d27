import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  listBuildingDates,
  recountBuildings,
} from '../../src/features/summaries/queries.ts';
import { createServiceRoute, type TestUser } from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import { extractPdfPages } from '../support/pdf.ts';
import { uploadPhoto } from '../support/photos.ts';
import {
  downloadReport,
  listReports,
  readReportText,
  REPORT_TIME,
  runSchedulerAt,
} from '../support/reports.ts';
import {
  createOpenShift,
  createScenario,
  openShift,
} from '../support/scenarios.ts';
import { SERVICE_DATE, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function listUnitNumbers(unitCount: number): string[] {
  return Array.from({ length: unitCount }, (_value, index) =>
    String(101 + index),
  );
}

async function generateReportText(manager: TestUser): Promise<string> {
  await runSchedulerAt(server, REPORT_TIME);
  return readReportText(manager);
}

describe('the nightly PDF', () => {
  it('shows 88.9% for 10 units with 8 collected and 1 without a bin', async () => {
    const { manager, shift } = await createOpenShift(server, {
      property: { unitNumbersByBuilding: { '1': listUnitNumbers(10) } },
    });
    for (const unitNumber of listUnitNumbers(8)) {
      await shift.postPickup(unitNumber);
    }
    await shift.postPickup('109', { status: 'no_bin' });

    const text = await generateReportText(manager);

    expect(text).toContain('88.9% complete');
    expect(text).toContain('8 Collected 1 No bin out 0 Skipped 1 Not visited');
    expect(await listReports(manager)).toMatchObject([{ completionPct: 88.9 }]);
  });

  it('shows the completion of each building', async () => {
    const { manager, shift } = await createOpenShift(server);
    await shift.postPickup('101');

    expect(await generateReportText(manager)).toContain(
      'Building 1 2 1 0 0 1 50% Building 2 1 0 0 0 1 0%',
    );
  });

  it('shows clock-in and clock-out in property time', async () => {
    const { manager, shift } = await createOpenShift(server, {
      property: { timezone: 'America/New_York' },
    });
    server.clock.setTime('2027-01-09T03:45:00Z');
    await shift.clockOut();

    expect(await generateReportText(manager)).toContain(
      'Luis O. 9:30 PM 10:45 PM',
    );
  });

  it('says that a shift is still open', async () => {
    const { manager } = await createOpenShift(server);

    expect(await generateReportText(manager)).toContain(
      'A shift is still open',
    );
  });

  it('marks an off-site clock-in', async () => {
    const scenario = await createScenario(server);
    await openShift(server, scenario, {
      clockInLat: scenario.property.lat + 0.1,
    });

    expect(await generateReportText(scenario.manager)).toContain(
      '8:30 PM · Off site',
    );
  });

  it('shows a date without a shift as 0% and not serviced', async () => {
    const { manager } = await createScenario(server);

    expect(await generateReportText(manager)).toContain(
      '0% complete Not serviced',
    );
  });

  it('does not count a shift on a cancelled route as service', async () => {
    const { manager, property } = await createOpenShift(server);
    await server.database.execute(
      sql`update scheduled_services set cancelled_at = ${server.clock.now()}`,
    );
    await createServiceRoute(server, property);

    expect(await generateReportText(manager)).toContain('Not serviced');
  });

  it('shows an exception with its note and thumbnail', async () => {
    const { manager, porter, shift } = await createOpenShift(server);
    const photoKey = await uploadPhoto(porter.client);
    await shift.postPickup('102', {
      status: 'skipped',
      reason: 'Wet paint',
      photoKey,
    });

    expect(await generateReportText(manager)).toContain(
      'Unit 102 Building 1 · 8:30 PM Wet paint',
    );
    expect((await downloadReport(manager)).includes('/DCTDecode')).toBe(true);
  });

  it('puts an unacknowledged issue under what needs attention', async () => {
    const scenario = await createOpenShift(server);
    await reportIssue(server, scenario, {
      type: 'debris',
      category: 'mattress',
      note: 'By the stairs',
    });

    const text = await generateReportText(scenario.manager);

    expect(text).toContain('Needs your attention Bulk debris · Mattress');
    expect(text).toContain('By the stairs');
  });

  it('keeps accented letters', async () => {
    const name = 'Nguyễn Łąka Peña';
    const { manager } = await createScenario(server, { property: { name } });

    expect(await generateReportText(manager)).toContain(name);
  });

  it.each([
    ['🐕‍🦺', '□'],
    ['门口有狗。', '□□□□□'],
    ['كلب at door', '□□□ at door'],
  ])(
    'marks the characters of the note %s that the font lacks',
    async (reason, expectedText) => {
      const { manager, shift } = await createOpenShift(server);
      await shift.postPickup('102', { status: 'skipped', reason });

      expect(await generateReportText(manager)).toContain(
        `Building 1 ${expectedText} (full text in the portal): 102`,
      );
    },
  );

  it('marks the characters of a name that the font lacks', async () => {
    const { manager } = await createScenario(server, {
      property: { name: '莲花 Gardens' },
    });

    expect(await generateReportText(manager)).toContain('□□ Gardens');
  });

  it('lists 200 units without a bin on the first page', async () => {
    const unitNumbers = listUnitNumbers(200);
    const { manager, property } = await createOpenShift(server, {
      property: { unitNumbersByBuilding: { '1': unitNumbers } },
    });
    await server.database.execute(
      sql`update unit_results set status = 'no_bin'`,
    );
    await recountBuildings(
      server.database,
      listBuildingDates(
        { propertyId: property.id, serviceDate: SERVICE_DATE },
        property.buildings.map(building => building.id),
      ),
    );

    await runSchedulerAt(server, REPORT_TIME);

    const pages = await extractPdfPages(await downloadReport(manager));
    expect(pages).toEqual([expect.stringContaining(unitNumbers.join(', '))]);
  });
});
