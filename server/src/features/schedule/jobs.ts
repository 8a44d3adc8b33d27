import { createRecurringJobHandler } from '../../jobs/jobTypes.ts';
import { snapshotDueServices } from '../snapshots/service.ts';
import { extendSchedules } from './generationService.ts';

export const scheduleJobHandlers = [
  createRecurringJobHandler('extend_schedules', extendSchedules),
  createRecurringJobHandler('snapshot_due_services', snapshotDueServices),
];
