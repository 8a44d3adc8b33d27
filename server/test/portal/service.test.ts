import { describe, expect, it } from 'vitest';
import { createProperty } from '../support/factories.ts';
import { reportIssue } from '../support/issues.ts';
import { getPageText, signInToPortal } from '../support/portal.ts';
import { createOpenShift, createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createServiceInProgress() {
  const scenario = await createOpenShift(server);
  const { shift, property, manager } = scenario;
  await shift.postPickup('101');
  await shift.postPickup('102', { status: 'no_bin' });
  return {
    ...scenario,
    portal: await signInToPortal(server, manager),
    propertyPath: `/portal/properties/${property.id}`,
    getUnitPath: (unitNumber: string) =>
      `/portal/units/${property.getUnitId(unitNumber)}`,
  };
}

describe('the property list', () => {
  it("finds any of the company's properties for an admin", async () => {
    const { admin, company } = await createScenario(server);
    await createProperty(server, {
      companyId: company.id,
      name: 'Harbor Point',
    });
    const portal = await signInToPortal(server, admin);

    expect(
      await getPageText(portal, '/portal/properties?search=harbor'),
    ).toContain('1 property Harbor Point');
  });
});

describe('the overview', () => {
  it('shows the porter, the counts and each building', async () => {
    const { portal, propertyPath } = await createServiceInProgress();
    server.clock.advanceTime({ minutes: 1 });

    expect(await getPageText(portal, propertyPath)).toContain(
      '50% complete Live Luis is in Building 1 Clocked in 8:30 PM · last GPS 1 min ago ' +
        'Collected 1 No bin out 1 Skipped 0 To go 1 Building 1 Complete Building 2 0 / 1',
    );
  });

  it.each([
    ['20:00', '23:00', '8–11 PM CST'],
    ['21:30', '01:00', '9:30 PM–1 AM CST'],
  ])(
    'shows a window from %s to %s as %s',
    async (windowStart, windowEnd, expectedText) => {
      const { manager, property } = await createScenario(server, {
        route: { windowStart, windowEnd },
      });
      const portal = await signInToPortal(server, manager);

      expect(
        await getPageText(portal, `/portal/properties/${property.id}`),
      ).toContain(`Friday, Jan 8 · Service window ${expectedText}`);
    },
  );

  it("lists only a night's own issues when its report links to it", async () => {
    const scenario = await createServiceInProgress();
    const { portal, propertyPath } = scenario;
    await reportIssue(server, scenario, { category: 'leaking' });

    expect(
      await getPageText(portal, `${propertyPath}?date=2027-01-08`),
    ).toContain('Leaking bag');
    expect(
      await getPageText(portal, `${propertyPath}?date=2027-01-07`),
    ).not.toContain('Leaking bag');
  });

  it('says when the window ended without a clock-in', async () => {
    const { manager, property } = await createScenario(server);
    const portal = await signInToPortal(server, manager);

    server.clock.advanceTime({ hours: 3 });

    expect(
      await getPageText(portal, `/portal/properties/${property.id}`),
    ).toContain('0% complete Not serviced');
  });
});

describe('the photo archive', () => {
  it('lists the pickups that have a photo', async () => {
    const { portal, propertyPath } = await createServiceInProgress();

    const text = await getPageText(portal, `${propertyPath}/photos`);

    expect(text).toContain('Unit 101 Building 1 · 8:30 PM');
    expect(text).not.toContain('Unit 102');
  });

  it('lists exceptions with their reason', async () => {
    const { portal, propertyPath } = await createServiceInProgress();

    expect(
      await getPageText(portal, `${propertyPath}/photos?filter=exceptions`),
    ).toContain('No bin out Unit 102 Building 1 · 8:30 PM Nothing at door');
  });
});

describe('the compliance page', () => {
  it('shows the completion of a finished night beside its counts', async () => {
    const { portal, propertyPath } = await createServiceInProgress();

    server.clock.advanceTime({ hours: 3 });

    expect(await getPageText(portal, `${propertyPath}/compliance`)).toContain(
      'Completion 50% 1 collected · 1 no bin out · 0 skipped · 1 not visited',
    );
  });

  it('explains a reversed range beside its field', async () => {
    const { portal, propertyPath } = await createServiceInProgress();

    expect(
      await getPageText(
        portal,
        `${propertyPath}/compliance?startDate=2027-01-08&endDate=2027-01-01`,
      ),
    ).toContain('To Pick a date on or after the first one.');
  });
});

describe('unit lookup', () => {
  it('opens the only matching unit', async () => {
    const { portal, getUnitPath } = await createServiceInProgress();

    const { headers } = await portal.get('/portal/units?number=Apt+101');

    expect(headers.get('Location')).toBe(getUnitPath('101'));
  });

  it('lists a number that two buildings have', async () => {
    const { manager } = await createScenario(server, {
      property: { unitNumbersByBuilding: { A: ['204'], B: ['204'] } },
    });
    const portal = await signInToPortal(server, manager);

    expect(await getPageText(portal, '/portal/units?number=204')).toMatch(
      /Building A · Unit 204.*Building B · Unit 204/,
    );
  });
});

describe('a missed pickup', () => {
  const form = new URLSearchParams({ note: 'Bag is still outside' });

  it("shows as requested on the unit's page", async () => {
    const { portal, getUnitPath } = await createServiceInProgress();

    await portal.post(getUnitPath('102'), form);

    expect(await getPageText(portal, getUnitPath('102'))).toContain(
      'Bag is still outside Morgan Lee · Jan 8, 8:30 PM Withdraw request Requested',
    );
  });

  it('shows the pickup that closed it', async () => {
    const { portal, getUnitPath, shift } = await createServiceInProgress();
    await portal.post(getUnitPath('102'), form);
    server.clock.advanceTime({ minutes: 20 });

    await shift.postPickup('102', { revision: 2 });

    expect(await getPageText(portal, getUnitPath('102'))).toMatch(
      /Return visits .*Full size.* Collected · Jan 8, 8:50 PM .* Done/,
    );
  });

  it('can be withdrawn', async () => {
    const { portal, manager, property, getUnitPath } =
      await createServiceInProgress();
    const visit = await manager.client.post('/return-visits', {
      unitId: property.getUnitId('102'),
      note: 'Missed',
    });

    await portal.post(
      `/portal/return-visits/${visit.body.id}/withdraw`,
      new URLSearchParams(),
    );

    expect(await getPageText(portal, getUnitPath('102'))).not.toContain(
      'Return visits',
    );
  });

  it('needs a note', async () => {
    const { portal, getUnitPath } = await createServiceInProgress();

    const response = await portal.post(
      getUnitPath('102'),
      new URLSearchParams({ note: ' ' }),
    );

    expect(response.status).toBe(400);
    expect(response.body).toContain('Say what was missed');
  });

  it('keeps the note when the unit is on no route', async () => {
    const { company, manager } = await createScenario(server);
    const property = await createProperty(server, {
      companyId: company.id,
      managerIds: [manager.id],
    });
    const portal = await signInToPortal(server, manager);

    const response = await portal.post(
      `/portal/units/${property.getUnitId('101')}`,
      form,
    );

    expect(response.body).toMatch(
      /Bag is still outside<\/textarea>.*isn’t on a route/,
    );
  });
});
