import { createRecurringJobHandler } from '../../jobs/jobTypes.ts';
import { deleteExpiredCredentials } from './service.ts';

export const authJobHandlers = [
  createRecurringJobHandler(
    'delete_expired_credentials',
    deleteExpiredCredentials,
    '23 * * * *',
  ),
];
