import { scheduleJobHandlers } from '../features/schedule/jobs.ts';
import { shiftJobHandlers } from '../features/shifts/jobs.ts';
import type { JobHandler } from './jobTypes.ts';

export const jobHandlers: JobHandler[] = [
  ...scheduleJobHandlers,
  ...shiftJobHandlers,
];
