/** In descending order of precedence. */
export const PICKUP_STATUSES = [
  'collected',
  'no_bin',
  'skipped',
  'pending',
] as const;
export type PickupStatus = (typeof PICKUP_STATUSES)[number];

/** A pickup's `reason` is one of these codes or free text. */
export const PRESET_REASONS = {
  no_bin: ['nothing_at_door', 'bin_empty', 'unit_vacant'],
  skipped: [
    'no_access',
    'loose_dog',
    'unsafe',
    'not_bagged',
    'too_heavy',
    'resident_declined',
  ],
} as const;
export type ExceptionStatus = keyof typeof PRESET_REASONS;
export type PresetReason = (typeof PRESET_REASONS)[ExceptionStatus][number];

export function isExceptionStatus(
  status: PickupStatus,
): status is ExceptionStatus {
  return status === 'no_bin' || status === 'skipped';
}

export function isPresetReason(reason: string): reason is PresetReason {
  return [...PRESET_REASONS.no_bin, ...PRESET_REASONS.skipped].some(
    code => code === reason,
  );
}

export interface PickupCandidate {
  id: string;
  porterId: string;
  revision: number;
  status: PickupStatus;
  capturedAt: Date;
}

function comparePrecedence(
  first: PickupCandidate,
  second: PickupCandidate,
): number {
  return (
    PICKUP_STATUSES.indexOf(first.status) -
      PICKUP_STATUSES.indexOf(second.status) ||
    first.capturedAt.getTime() - second.capturedAt.getTime() ||
    first.id.localeCompare(second.id)
  );
}

/**
 * Selects the result among the pickups of one unit and service date: each porter's
 * highest revision, then status precedence, then the earliest `capturedAt`.
 * Returns null when the unit is pending. The order of `pickups` has no effect.
 */
export function selectUnitResult<Pickup extends PickupCandidate>(
  pickups: readonly Pickup[],
): Pickup | null {
  const isSuperseded = (pickup: Pickup): boolean =>
    pickups.some(
      other =>
        other.porterId === pickup.porterId && other.revision > pickup.revision,
    );
  const [result] = pickups
    .filter(pickup => pickup.status !== 'pending' && !isSuperseded(pickup))
    .sort(comparePrecedence);
  return result ?? null;
}
