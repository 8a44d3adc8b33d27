import type { FC } from 'hono/jsx';
import {
  cameraOutline,
  checkmark,
  checkmarkDone,
  createOutline,
  paperPlaneOutline,
} from 'ionicons/icons';
import type { IssueEventKind } from '../../domain/issues.ts';
import type { IssueDetail, IssueEvent } from '../../features/issues/schemas.ts';
import { formatDateTime } from '../../formatting/dates.ts';
import { ISSUE_OUTCOME_LABELS } from '../../formatting/labels.ts';
import { Icon } from '../components/Icon.tsx';
import { SectionCard } from '../components/SectionCard.tsx';

const EVENT_APPEARANCES: Record<
  IssueEventKind,
  { icon: string; prefix: string }
> = {
  reported: { icon: cameraOutline, prefix: 'Reported by' },
  sent: { icon: paperPlaneOutline, prefix: 'Sent to' },
  acknowledged: { icon: checkmark, prefix: 'Acknowledged by' },
  outcome_recorded: { icon: createOutline, prefix: 'Updated by' },
  resolved: { icon: checkmarkDone, prefix: 'Resolved by' },
};

function formatEvent({ kind, outcome, userName }: IssueEvent): string {
  const prefix = outcome
    ? `${ISSUE_OUTCOME_LABELS[outcome]} by`
    : EVENT_APPEARANCES[kind].prefix;
  return `${prefix} ${userName}`;
}

export const IssueTimeline: FC<{ issue: IssueDetail }> = ({ issue }) => (
  <SectionCard title="Timeline">
    <ol class="timeline">
      {issue.timeline.map(event => (
        <li>
          <span class="timeline-marker">
            <Icon source={EVENT_APPEARANCES[event.kind].icon} />
          </span>
          <div>
            <strong>{formatEvent(event)}</strong>
            <p class="muted small">
              {formatDateTime(event.occurredAt, issue.timezone)}
            </p>
            {event.note && <p class="user-text">{event.note}</p>}
          </div>
        </li>
      ))}
    </ol>
  </SectionCard>
);
