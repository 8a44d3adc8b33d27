import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ISSUE_OUTCOME_APPEARANCE,
  ISSUE_STATUS_APPEARANCE,
} from '../../constants/issueAppearance';
import { spacing } from '../../constants/theme';
import { VIOLATION_HISTORY_DAYS } from '../../domain';
import type { DisplayedIssue } from '../../types/issues';
import { Chip } from '../Chip';
import { Row } from '../layout/Row';

type IssueChipsProps = Pick<
  DisplayedIssue,
  'status' | 'outcome' | 'violationCount'
>;

export function IssueChips({
  status,
  outcome,
  violationCount,
}: IssueChipsProps): ReactElement {
  const { t } = useTranslation('issues');
  return (
    <Row wrap gap={spacing.sm}>
      <Chip
        {...ISSUE_STATUS_APPEARANCE[status]}
        label={t(`statuses.${status}`)}
      />
      {outcome && (
        <Chip
          {...ISSUE_OUTCOME_APPEARANCE[outcome]}
          label={t(`outcomes.${outcome}`)}
        />
      )}
      {violationCount !== null && (
        <Chip
          icon="repeat"
          color={violationCount > 1 ? 'warning' : 'textMuted'}
          label={t('violationCount', {
            count: violationCount,
            dayCount: VIOLATION_HISTORY_DAYS,
          })}
        />
      )}
    </Row>
  );
}
