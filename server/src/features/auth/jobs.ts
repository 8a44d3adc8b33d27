import {
  createJobHandler,
  createRecurringJobHandler,
} from '../../jobs/jobTypes.ts';
import { sendPasswordResetMail } from './passwordService.ts';
import { passwordResetMailJob } from './schemas.ts';
import { deleteExpiredCredentials } from './service.ts';

export const authJobHandlers = [
  createJobHandler(passwordResetMailJob, sendPasswordResetMail),
  createRecurringJobHandler(
    'delete_expired_credentials',
    deleteExpiredCredentials,
    '23 * * * *',
  ),
];
