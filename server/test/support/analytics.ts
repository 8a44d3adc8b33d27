import { addMinutes } from 'date-fns';
import type { TestProperty, TestUser } from './factories.ts';
import { openShift, type TestShift } from './scenarios.ts';
import { SERVICE_DATE, type TestServer } from './testServer.ts';

export interface ShiftPlan {
  porter: TestUser;
  property: TestProperty;
  serviceDate?: string;
  collected?: string[];
  noBin?: string[];
  /** Null leaves the shift open. */
  durationMinutes: number | null;
}

/** Records a shift that starts at 8 PM in Chicago, in winter. */
export async function recordShift(
  server: TestServer,
  plan: ShiftPlan,
): Promise<TestShift> {
  const { serviceDate = SERVICE_DATE, collected = [], noBin = [] } = plan;
  const clockInAt = new Date(`${serviceDate}T20:00:00-06:00`);
  server.clock.setTime(clockInAt);
  const shift = await openShift(server, plan);
  for (const unitNumber of collected) {
    await shift.postPickup(unitNumber);
  }
  for (const unitNumber of noBin) {
    await shift.postPickup(unitNumber, { status: 'no_bin' });
  }
  if (plan.durationMinutes !== null) {
    server.clock.setTime(addMinutes(clockInAt, plan.durationMinutes));
    await shift.clockOut();
  }
  return shift;
}
