import type { IconName } from '../components/Icon';
import type { IssueOutcome, IssueType } from '../domain';
import type { DisplayedIssueStatus } from '../types/issues';
import type { ColorName } from './theme';

export interface Appearance {
  icon: IconName;
  color: ColorName;
}

export const ISSUE_TYPE_ICONS: Record<
  IssueType,
  { icon: IconName; outlineIcon: IconName }
> = {
  violation: { icon: 'warning', outlineIcon: 'warning-outline' },
  debris: { icon: 'bed', outlineIcon: 'bed-outline' },
  other: { icon: 'help-circle', outlineIcon: 'help-circle-outline' },
};

export const ISSUE_STATUS_APPEARANCE: Record<DisplayedIssueStatus, Appearance> =
  {
    queued: { icon: 'cloud-upload', color: 'warning' },
    failed: { icon: 'alert-circle', color: 'error' },
    open: { icon: 'time', color: 'warning' },
    sent: { icon: 'paper-plane', color: 'accent' },
    acknowledged: { icon: 'checkmark-circle', color: 'success' },
    resolved: { icon: 'checkmark-done', color: 'textMuted' },
  };

export const ISSUE_OUTCOME_APPEARANCE: Record<IssueOutcome, Appearance> = {
  warned: { icon: 'megaphone', color: 'skipped' },
  fined: { icon: 'cash', color: 'skipped' },
  dismissed: { icon: 'close-circle', color: 'textMuted' },
};
