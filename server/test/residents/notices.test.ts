import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { scheduledServices } from '../../src/database/schema/schedule.ts';
import { dispatchDueNotices } from '../../src/features/residents/noticeService.ts';
import { sendDueSms } from '../../src/features/residents/outboxService.ts';
import { createServiceRoute } from '../support/factories.ts';
import { SERVICE_DATE, startTestServer } from '../support/testServer.ts';
import {
  collectTexts,
  createSubscriber,
  postRegistration,
  setChicagoTime,
} from './support.ts';

const server = await startTestServer();

const NEXT_SERVICE_DATE = '2027-01-09';
const REMINDER_TEXT =
  'Summit Valet: Trash pickup at Alder Creek is on Fri, Jan 8. Please set your bin out by 8:00 PM.\nReply STOP to opt out.';
const CANCELLATION_TEXT =
  'Summit Valet: Trash pickup at Alder Creek is canceled for Fri, Jan 8. Please keep your bin inside.\nReply STOP to opt out.';

async function setCancelled(
  route: { id: string },
  isCancelled: boolean,
  serviceDate = SERVICE_DATE,
): Promise<void> {
  await server.database
    .update(scheduledServices)
    .set({ cancelledAt: isCancelled ? server.clock.now() : null })
    .where(
      and(
        eq(scheduledServices.serviceRouteId, route.id),
        eq(scheduledServices.serviceDate, serviceDate),
      ),
    );
}

function collectTextsAt(time: string, day?: string): Promise<string[]> {
  setChicagoTime(server, time, day);
  return collectTexts(server);
}

describe('reminder', () => {
  it('is sent once, two hours before the window', async () => {
    await createSubscriber(server);

    expect(await collectTextsAt('17:59')).toEqual([]);
    expect(await collectTextsAt('18:00')).toEqual([REMINDER_TEXT]);
    expect(await collectTextsAt('18:10')).toEqual([]);
  });

  it("follows the property's time zone", async () => {
    await createSubscriber(server, {
      property: { timezone: 'America/Los_Angeles' },
    });

    expect(await collectTextsAt('18:00')).toEqual([]);
    expect(await collectTextsAt('21:30')).toEqual([REMINDER_TEXT]);
  });

  it("is written in the contact's language", async () => {
    const { property } = await createSubscriber(server);
    await postRegistration(server, property, {}, 'es');

    expect(await collectTextsAt('18:00')).toEqual([
      expect.stringContaining('en Alder Creek el viernes 8 de enero'),
    ]);
  });

  it('is sent once for a property with two routes', async () => {
    const { property } = await createSubscriber(server);
    await createServiceRoute(server, property, { windowStart: '22:30' });

    expect(await collectTextsAt('18:00')).toEqual([REMINDER_TEXT]);
    expect(await collectTextsAt('20:10')).toEqual([]);
    expect(await collectTextsAt('20:30')).toEqual([]);
  });

  it('is sent once when two workers run at the same time', async () => {
    await createSubscriber(server);
    setChicagoTime(server, '18:00');
    const runWorker = async () => {
      await dispatchDueNotices(server);
      await sendDueSms(server);
    };

    await Promise.all([runWorker(), runWorker()]);

    expect(await collectTexts(server)).toEqual([REMINDER_TEXT]);
  });

  it.each([
    ['is retried after a gateway failure', '18:05', [REMINDER_TEXT]],
    ['is dropped once the window has started', '20:00', []],
  ])('%s', async (_name, recoveryTime, expectedTexts) => {
    await createSubscriber(server);
    server.smsGateway.isAvailable = false;
    await collectTextsAt('18:00');

    server.smsGateway.isAvailable = true;

    expect(await collectTextsAt(recoveryTime)).toEqual(expectedTexts);
  });

  it('is dropped when the service is cancelled while it is queued', async () => {
    const { route } = await createSubscriber(server);
    setChicagoTime(server, '18:00');
    await dispatchDueNotices(server);

    await setCancelled(route, true);

    expect(await collectTexts(server)).toEqual([CANCELLATION_TEXT]);
  });

  it('is sent again when a cancelled service is restored', async () => {
    const { route } = await createSubscriber(server);
    await collectTextsAt('18:00');
    await setCancelled(route, true);
    await collectTextsAt('18:30');

    await setCancelled(route, false);

    expect(await collectTextsAt('19:00')).toEqual([REMINDER_TEXT]);
  });

  it('is sent when one of two cancelled routes is restored', async () => {
    const { property, route } = await createSubscriber(server);
    const secondRoute = await createServiceRoute(server, property, {
      buildingOrder: route.buildingOrder.slice(0, 1),
    });
    await setCancelled(route, true);
    await setCancelled(secondRoute, true);
    await collectTextsAt('18:00');

    await setCancelled(secondRoute, false);

    expect(await collectTextsAt('19:00')).toEqual([
      expect.stringContaining('8:00 PM. No pickup for building 2.'),
    ]);
  });
});

describe('cancellation', () => {
  it('is sent once, and replaces the reminder', async () => {
    const { admin, property } = await createSubscriber(server);

    await admin.client.post('/schedule/cancel', {
      serviceDate: SERVICE_DATE,
      propertyId: property.id,
      reason: 'Ice',
    });

    expect(await collectTextsAt('12:01')).toEqual([CANCELLATION_TEXT]);
    expect(await collectTextsAt('18:00')).toEqual([]);
  });

  it('is sent when the property is archived', async () => {
    const { admin, property } = await createSubscriber(server);

    await admin.client.post(`/properties/${property.id}/archive`);

    expect(await collectTexts(server)).toEqual([CANCELLATION_TEXT]);
  });

  it('names the buildings when another route still runs', async () => {
    const { property, route } = await createSubscriber(server);
    await createServiceRoute(server, property, {
      buildingOrder: route.buildingOrder.slice(0, 1),
    });

    await setCancelled(route, true);

    expect(await collectTextsAt('12:01')).toEqual([
      expect.stringContaining('Alder Creek (building 2) is canceled'),
    ]);
    expect(await collectTextsAt('18:00')).toEqual([
      expect.stringContaining('8:00 PM. No pickup for building 2.'),
    ]);
  });

  it('does not put "building" before the name of a building', async () => {
    const { property, route } = await createSubscriber(server, {
      property: {
        unitNumbersByBuilding: { 'Building A': ['1'], 'Building B': ['1'] },
      },
    });
    await createServiceRoute(server, property, {
      buildingOrder: route.buildingOrder.slice(0, 1),
    });

    await setCancelled(route, true);

    expect(await collectTextsAt('12:01')).toEqual([
      expect.stringContaining('Alder Creek (Building B) is canceled'),
    ]);
  });

  it('is not sent when another route serves the same buildings', async () => {
    const { property, route } = await createSubscriber(server);
    await createServiceRoute(server, property);

    await setCancelled(route, true);

    expect(await collectTexts(server)).toEqual([]);
  });

  it('waits for the end of quiet hours', async () => {
    const { route } = await createSubscriber(server);

    await setCancelled(route, true, NEXT_SERVICE_DATE);

    expect(await collectTextsAt('21:00')).toEqual([]);
    expect(await collectTextsAt('08:00', '09')).toEqual([
      expect.stringContaining('canceled for Sat, Jan 9'),
    ]);
  });

  it('is dropped when its window ends during quiet hours', async () => {
    const { route } = await createSubscriber(server);

    await setCancelled(route, true);

    expect(await collectTextsAt('21:00')).toEqual([]);
    expect(await collectTextsAt('08:00', '09')).toEqual([]);
  });

  it('is dropped when the service is restored while it is queued', async () => {
    const { route } = await createSubscriber(server);
    await setCancelled(route, true, NEXT_SERVICE_DATE);
    await collectTextsAt('22:00');

    await setCancelled(route, false, NEXT_SERVICE_DATE);

    expect(await collectTextsAt('08:00', '09')).toEqual([]);
  });
});
