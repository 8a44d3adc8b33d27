import { addHours } from 'date-fns';
import { UPLOAD_GRACE_PERIOD_HOURS } from '../../domain/accounts.ts';
import type { Role } from '../../domain/roles.ts';
import { ApiError } from '../../errors.ts';

/** The signed-in user on whose behalf a service runs. It is loaded for every request. */
export interface Actor {
  userId: string;
  companyId: string;
  sessionId: string;
  role: Role;
  porterRoleEndedAt: Date | null;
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

/** Like `assertRole`, but a former porter counts as one, so that queued work still uploads. */
export function assertUploadRole(actor: Actor, ...roles: Role[]): void {
  if (!(actor.porterRoleEndedAt && roles.includes('porter'))) {
    assertRole(actor, ...roles);
  }
}

/** A deactivated porter keeps the session for a grace period, to upload queued work. */
export function canKeepSession(
  user: Pick<Actor, 'role' | 'porterRoleEndedAt' | 'deactivatedAt'>,
  now: Date,
): boolean {
  if (!user.deactivatedAt) {
    return true;
  }
  const gracePeriodStartAt =
    user.role === 'porter' ? user.deactivatedAt : user.porterRoleEndedAt;
  return (
    gracePeriodStartAt !== null &&
    now < addHours(gracePeriodStartAt, UPLOAD_GRACE_PERIOD_HOURS)
  );
}
