import type { ScheduledService } from '../../services/scheduleQueries';

/** Whether the service can still be reassigned or cancelled. */
export function isEditable({ status }: ScheduledService): boolean {
  return status !== 'cancelled' && status !== 'ended';
}
