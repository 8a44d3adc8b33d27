import { addHours } from 'date-fns';
import type { Role } from '../../domain/roles.ts';
import { ApiError } from '../../errors.ts';

const UPLOAD_GRACE_PERIOD_HOURS = 72;

/** The signed-in user on whose behalf a service runs. It is loaded for every request. */
export interface Actor {
  userId: string;
  companyId: string;
  sessionId: string;
  role: Role;
  deactivatedAt: Date | null;
}

export function assertRole(actor: Actor, ...roles: Role[]): void {
  if (!roles.includes(actor.role)) {
    throw new ApiError(
      'forbidden',
      `role "${actor.role}" is not one of: ${roles.join(', ')}`,
    );
  }
}

export function assertActive(user: Pick<Actor, 'deactivatedAt'>): void {
  if (user.deactivatedAt) {
    throw new ApiError('account_deactivated', 'the account is deactivated');
  }
}

export function assertRecordedWhileActive(
  { deactivatedAt }: Actor,
  recordedAt: Date,
): void {
  if (deactivatedAt && recordedAt > deactivatedAt) {
    throw new ApiError(
      'account_deactivated',
      `record time ${recordedAt.toISOString()} is after deactivation at ${deactivatedAt.toISOString()}`,
    );
  }
}

/** A deactivated porter keeps the session for a grace period, to upload queued work. */
export function canKeepSession(
  { role, deactivatedAt }: Actor,
  now: Date,
): boolean {
  return (
    !deactivatedAt ||
    (role === 'porter' &&
      now < addHours(deactivatedAt, UPLOAD_GRACE_PERIOD_HOURS))
  );
}
