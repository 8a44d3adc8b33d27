import type { FC } from 'hono/jsx';
import {
  alertCircleOutline,
  checkmark,
  mailOutline,
  timeOutline,
} from 'ionicons/icons';
import type {
  Report,
  ReportDelivery,
  ReportFailure,
} from '../../features/reports/schemas.ts';
import { formatDateTime, formatServiceDate } from '../../formatting/dates.ts';
import { Chip, type ChipProps } from '../components/Chip.tsx';
import { Notice } from '../components/Notice.tsx';
import { getPropertyPath, getReportActionPath } from '../paths.ts';

const DELIVERY_CHIPS: Record<ReportDelivery['status'], ChipProps> = {
  not_sent: { label: 'Not sent', tone: 'neutral', icon: mailOutline },
  pending: { label: 'Sending', tone: 'info', icon: timeOutline },
  failed: { label: 'Email failed', tone: 'danger', icon: alertCircleOutline },
  sent: { label: 'Emailed', tone: 'success', icon: checkmark },
};

/** Shows nothing to a manager, whose reports have no `deliveries`. */
export const DeliveryList: FC<{ report: Report }> = ({ report }) => (
  <>
    {report.deliveries?.length === 0 && (
      <p class="delivery muted small">
        Not emailed: no manager is linked to this property.
      </p>
    )}
    {report.deliveries?.map(
      ({ managerId, managerName, status, acceptedAt }) => (
        <form
          class="delivery cluster small"
          method="post"
          action={getReportActionPath('resend')}
        >
          <input type="hidden" name="reportId" value={report.id} />
          <input type="hidden" name="managerId" value={managerId} />
          <input
            type="hidden"
            name="next"
            value={getPropertyPath(report.propertyId, 'reports')}
          />
          <span>
            {managerName}
            {acceptedAt && (
              <span class="muted">
                {' '}
                · {formatDateTime(acceptedAt, report.timezone)}
              </span>
            )}
          </span>
          <Chip {...DELIVERY_CHIPS[status]} />
          <button class="button">
            {status === 'not_sent' ? 'Send' : 'Resend'}
          </button>
        </form>
      ),
    )}
  </>
);

export const FailureNotice: FC<{ failure: ReportFailure }> = ({ failure }) => (
  <Notice tone="warning">
    <form class="stack" method="post" action={getReportActionPath('retry')}>
      <input type="hidden" name="requestId" value={failure.id} />
      <input
        type="hidden"
        name="next"
        value={getPropertyPath(failure.propertyId, 'reports')}
      />
      <p>
        The report for {formatServiceDate(failure.serviceDate)} couldn’t be
        created.
        {failure.willRetry && ' It is tried again within an hour.'}
      </p>
      <div>
        <button class="button">Try again now</button>
      </div>
    </form>
  </Notice>
);
