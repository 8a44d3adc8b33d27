import {
  createJobHandler,
  createRecurringJobHandler,
} from '../../jobs/jobTypes.ts';
import {
  checkIssueDeliveries,
  deliverIssue,
  deliverOpenIssues,
} from './deliveryService.ts';
import { deliverIssueJob } from './schemas.ts';

export const issueJobHandlers = [
  createJobHandler(deliverIssueJob, deliverIssue),
  createRecurringJobHandler('deliver_open_issues', deliverOpenIssues),
  createRecurringJobHandler('check_issue_deliveries', checkIssueDeliveries),
];
