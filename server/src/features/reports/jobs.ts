import {
  createJobHandler,
  createRecurringJobHandler,
} from '../../jobs/jobTypes.ts';
import { deliverReport } from './deliveryService.ts';
import { enqueueDueReports, processReportRequest } from './requestService.ts';
import { deliverReportJob, generateReportJob } from './schemas.ts';

export const reportJobHandlers = [
  createRecurringJobHandler('enqueue_due_reports', enqueueDueReports),
  createJobHandler(generateReportJob, processReportRequest),
  createJobHandler(deliverReportJob, deliverReport),
];
