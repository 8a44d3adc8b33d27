import { PICKUP_STATUSES } from './pickups.ts';

/** A unit's status on one service date. `pending` becomes `not_serviced` when the service is over. */
export const UNIT_OUTCOMES = [
  ...PICKUP_STATUSES,
  'not_serviced',
  'cancelled',
] as const;
export type UnitOutcome = (typeof UNIT_OUTCOMES)[number];
