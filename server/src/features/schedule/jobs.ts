import { createJobHandler, createRecurringJobHandler } from '../../jobs/jobTypes.ts';
import { snapshotDueServices } from '../snapshots/service.ts';
import { extendSchedules } from './generationService.ts';
import { notifyCancellationChange } from './notificationService.ts';
import { notifyCancellationChangeJob } from './schemas.ts';

export const scheduleJobHandlers = [
  createJobHandler(notifyCancellationChangeJob, notifyCancellationChange),
  createRecurringJobHandler('extend_schedules', extendSchedules),
  createRecurringJobHandler('snapshot_due_services', snapshotDueServices),
];
