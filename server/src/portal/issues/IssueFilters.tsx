import type { FC } from 'hono/jsx';
import { optionsOutline } from 'ionicons/icons';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import type { IssueFilter } from '../../features/issues/schemas.ts';
import {
  ISSUE_OUTCOME_LABELS,
  ISSUE_TYPE_LABELS,
} from '../../formatting/labels.ts';
import { ExportLink } from '../components/ExportLink.tsx';
import { SelectField, TextField } from '../components/fields.tsx';
import { Icon } from '../components/Icon.tsx';
import { LinkTabs } from '../components/LinkTabs.tsx';
import { appendQuery } from '../paths.ts';

const STATUS_TABS: { label: string; status: IssueFilter['status'] }[] = [
  { label: 'All', status: undefined },
  { label: 'New', status: 'unacknowledged' },
  { label: 'Acknowledged', status: 'acknowledged' },
  { label: 'Resolved', status: 'resolved' },
];

export const IssueFilters: FC<{ path: string; filter: IssueFilter }> = ({
  path,
  filter,
}) => {
  const { status, ...fields } = filter;
  const activeCount = Object.keys(fields).length;
  return (
    <>
      <LinkTabs
        label="Status"
        tabs={STATUS_TABS.map(tab => ({
          label: tab.label,
          url: appendQuery(path, { ...fields, status: tab.status }),
          isCurrent: tab.status === status,
        }))}
      />
      <div id="issue-filters" class="filter-disclosure">
        <details open={activeCount > 0}>
          <summary class="button">
            <Icon source={optionsOutline} />
            {activeCount > 0 ? `Filters (${activeCount})` : 'Filters'}
          </summary>
          <form class="card filters" action={path}>
            <input type="hidden" name="status" value={status} />
            <SelectField
              name="type"
              label="Type"
              value={fields.type}
              options={{ '': 'Any type', ...ISSUE_TYPE_LABELS }}
            />
            <SelectField
              name="outcome"
              label="Outcome"
              value={fields.outcome}
              options={{ '': 'Any', ...ISSUE_OUTCOME_LABELS }}
            />
            <TextField
              name="startDate"
              label="From"
              type="date"
              value={fields.startDate}
            />
            <TextField
              name="endDate"
              label="To"
              type="date"
              value={fields.endDate}
            />
            {fields.unitId ? (
              <input type="hidden" name="unitId" value={fields.unitId} />
            ) : (
              <TextField
                name="unitNumber"
                label="Unit"
                value={fields.unitNumber}
                maxlength={MAX_NAME_LENGTH}
              />
            )}
            <button class="button">Apply</button>
            {activeCount > 0 && (
              <a class="text-link" href={appendQuery(path, { status })}>
                Clear
              </a>
            )}
          </form>
        </details>
        <ExportLink url={appendQuery(`${path}.csv`, filter)} />
      </div>
    </>
  );
};
