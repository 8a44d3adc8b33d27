import { createRecurringJobHandler } from '../../jobs/jobTypes.ts';
import { sendServiceAlerts } from './alertService.ts';

export const dashboardJobHandlers = [
  createRecurringJobHandler('send_service_alerts', sendServiceAlerts),
];
