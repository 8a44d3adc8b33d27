import {
  createJobHandler,
  createRecurringJobHandler,
} from '../../jobs/jobTypes.ts';
import { sendPushJob } from './schemas.ts';
import { deleteExpiredNotifications, sendPushRequest } from './service.ts';

export const notificationJobHandlers = [
  createJobHandler(sendPushJob, sendPushRequest),
  createRecurringJobHandler(
    'delete_expired_notifications',
    deleteExpiredNotifications,
    '40 * * * *',
  ),
];
