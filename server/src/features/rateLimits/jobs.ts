import { createRecurringJobHandler } from '../../jobs/jobTypes.ts';
import { deleteExpiredCounters } from './service.ts';

export const rateLimitJobHandlers = [
  createRecurringJobHandler(
    'delete_expired_rate_limit_counters',
    deleteExpiredCounters,
    '17 * * * *',
  ),
];
