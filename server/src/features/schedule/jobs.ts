import {
  createJobHandler,
  createRecurringJobHandler,
} from '../../jobs/jobTypes.ts';
import { snapshotDueServices } from '../snapshots/service.ts';
import { extendSchedules } from './generationService.ts';
import {
  notifyCancellationChange,
  sendCancellationMail,
} from './notificationService.ts';
import {
  notifyCancellationChangeJob,
  sendCancellationMailJob,
} from './schemas.ts';

export const scheduleJobHandlers = [
  createJobHandler(notifyCancellationChangeJob, notifyCancellationChange),
  createJobHandler(sendCancellationMailJob, sendCancellationMail),
  createRecurringJobHandler('extend_schedules', extendSchedules),
  createRecurringJobHandler('snapshot_due_services', snapshotDueServices),
];
