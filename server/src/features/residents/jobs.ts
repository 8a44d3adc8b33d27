import {
  createJobHandler,
  createRecurringJobHandler,
} from '../../jobs/jobTypes.ts';
import { dispatchDueNotices } from './noticeService.ts';
import { deleteExpiredSmsRecords, sendDueSms } from './outboxService.ts';
import { sendDueSmsJob } from './schemas.ts';

export const residentJobHandlers = [
  createJobHandler(sendDueSmsJob, sendDueSms),
  createRecurringJobHandler('dispatch_resident_notices', dispatchDueNotices),
  createRecurringJobHandler(
    'delete_expired_sms_records',
    deleteExpiredSmsRecords,
    '40 * * * *',
  ),
];
