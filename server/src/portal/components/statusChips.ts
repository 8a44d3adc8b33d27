import * as icons from 'ionicons/icons';
import type { IssueStatus } from '../../domain/issues.ts';
import type { ServiceStatus } from '../../domain/serviceStatus.ts';
import type { UnitOutcome } from '../../domain/unitOutcomes.ts';
import {
  ISSUE_STATUS_LABELS,
  PICKUP_STATUS_LABELS,
} from '../../formatting/labels.ts';
import type { ChipProps } from './Chip.tsx';

function defineChip(
  label: string,
  tone: ChipProps['tone'],
  icon: string,
): ChipProps {
  return { label, tone, icon };
}

export const SERVICE_STATUS_CHIPS: Record<ServiceStatus, ChipProps> = {
  late: defineChip('Late', 'warning', icons.timeOutline),
  idle: defineChip('No activity', 'warning', icons.pauseCircleOutline),
  unassigned: defineChip('Unassigned', 'warning', icons.personOutline),
  not_serviced: defineChip('Not serviced', 'danger', icons.closeCircleOutline),
  incomplete: defineChip('Unfinished', 'warning', icons.alertCircleOutline),
  active: defineChip('Live', 'info', icons.radio),
  scheduled: defineChip('Scheduled', 'neutral', icons.calendarOutline),
  done: defineChip('Done', 'success', icons.checkmark),
  cancelled: defineChip('Cancelled', 'neutral', icons.banOutline),
  no_service: defineChip('No service', 'neutral', icons.moonOutline),
};

export const UNIT_OUTCOME_CHIPS: Record<UnitOutcome, ChipProps> = {
  collected: defineChip(
    PICKUP_STATUS_LABELS.collected,
    'success',
    icons.checkmark,
  ),
  no_bin: defineChip(
    PICKUP_STATUS_LABELS.no_bin,
    'neutral',
    icons.removeCircleOutline,
  ),
  skipped: defineChip(
    PICKUP_STATUS_LABELS.skipped,
    'skipped',
    icons.playSkipForwardOutline,
  ),
  pending: defineChip(
    PICKUP_STATUS_LABELS.pending,
    'neutral',
    icons.ellipseOutline,
  ),
  not_serviced: SERVICE_STATUS_CHIPS.not_serviced,
  cancelled: SERVICE_STATUS_CHIPS.cancelled,
};

export const ISSUE_STATUS_CHIPS: Record<IssueStatus, ChipProps> = {
  open: defineChip(
    ISSUE_STATUS_LABELS.open,
    'warning',
    icons.alertCircleOutline,
  ),
  sent: defineChip(ISSUE_STATUS_LABELS.sent, 'info', icons.paperPlaneOutline),
  acknowledged: defineChip(
    ISSUE_STATUS_LABELS.acknowledged,
    'success',
    icons.checkmark,
  ),
  resolved: defineChip(
    ISSUE_STATUS_LABELS.resolved,
    'neutral',
    icons.checkmarkDone,
  ),
};
