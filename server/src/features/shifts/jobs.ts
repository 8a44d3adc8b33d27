import { createRecurringJobHandler } from '../../jobs/jobTypes.ts';
import { autoCloseShifts } from './service.ts';

export const shiftJobHandlers = [
  createRecurringJobHandler('auto_close_shifts', autoCloseShifts),
];
