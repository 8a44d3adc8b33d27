// English wording of codes for emails, the portal and PDFs.
import {
  VIOLATION_HISTORY_DAYS,
  type IssueCategory,
  type IssueOutcome,
  type IssueStatus,
  type IssueType,
} from '../domain/issues.ts';
import { isBuildingCode } from '../domain/names.ts';
import {
  isPresetReason,
  type PickupStatus,
  type PresetReason,
} from '../domain/pickups.ts';

export const ISSUE_TYPE_LABELS: Record<IssueType, string> = {
  violation: 'Violation',
  debris: 'Bulk debris',
  other: 'Other',
};

export const ISSUE_CATEGORY_LABELS: Record<IssueCategory, string> = {
  unbagged: 'Not bagged',
  untied: 'Untied bag',
  leaking: 'Leaking bag',
  overweight: 'Overweight',
  too_many_bags: 'Too many bags',
  boxes_not_flattened: 'Boxes not flattened',
  bin_left_out: 'Bin left out',
  recycling_contamination: 'Trash in recycling',
  mattress: 'Mattress',
  furniture: 'Furniture',
  boxes: 'Boxes',
  appliance: 'Appliance',
  hazard: 'Hazard',
  compactor: 'Compactor full or broken',
  no_access: 'No access',
};

export const ISSUE_STATUS_LABELS: Record<IssueStatus, string> = {
  open: 'Open',
  sent: 'Sent',
  acknowledged: 'Acknowledged',
  resolved: 'Resolved',
};

export const ISSUE_OUTCOME_LABELS: Record<IssueOutcome, string> = {
  warned: 'Warned',
  fined: 'Fined',
  dismissed: 'Dismissed',
};

export const PICKUP_STATUS_LABELS: Record<PickupStatus, string> = {
  collected: 'Collected',
  no_bin: 'No bin out',
  skipped: 'Skipped',
  pending: 'Pending',
};

const PRESET_REASON_LABELS: Record<PresetReason, string> = {
  nothing_at_door: 'Nothing at door',
  bin_empty: 'Bin empty',
  unit_vacant: 'Unit vacant',
  no_access: 'No access',
  loose_dog: 'Loose dog',
  unsafe: 'Unsafe',
  not_bagged: 'Not bagged',
  too_heavy: 'Too heavy',
  resident_declined: 'Resident declined',
};

/** Returns the label of a preset code, and free text unchanged. */
export function formatPickupReason(reason: string): string {
  return isPresetReason(reason) ? PRESET_REASON_LABELS[reason] : reason;
}

/** Returns "Bulk debris · Mattress". The type "other" is named by its category alone. */
export function formatIssueTitle({
  type,
  category,
}: {
  type: IssueType;
  category: IssueCategory | null;
}): string {
  if (type === 'other') {
    return category ? ISSUE_CATEGORY_LABELS[category] : 'Other issue';
  }
  return category
    ? `${ISSUE_TYPE_LABELS[type]} · ${ISSUE_CATEGORY_LABELS[category]}`
    : ISSUE_TYPE_LABELS[type];
}

/** Returns "First violation in 90 days" or "3 violations in 90 days". */
export function formatViolationCount(violationCount: number): string {
  const subject =
    violationCount === 1 ? 'First violation' : `${violationCount} violations`;
  return `${subject} in ${VIOLATION_HISTORY_DAYS} days`;
}

/** Returns "Building 4" for a code, and a name such as "North House" unchanged. */
export function formatBuildingLabel(label: string): string {
  return isBuildingCode(label) ? `Building ${label}` : label;
}

/** Returns "Building 4 · Unit 421". */
export function formatUnitLocation(unit: {
  buildingLabel: string;
  number: string;
}): string {
  return `${formatBuildingLabel(unit.buildingLabel)} · Unit ${unit.number}`;
}
