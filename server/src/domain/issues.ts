export const ISSUE_TYPES = ['violation', 'debris', 'other'] as const;
export type IssueType = (typeof ISSUE_TYPES)[number];

export const ISSUE_CATEGORIES_BY_TYPE = {
  violation: [
    'unbagged',
    'untied',
    'leaking',
    'overweight',
    'too_many_bags',
    'boxes_not_flattened',
    'bin_left_out',
    'recycling_contamination',
  ],
  debris: ['mattress', 'furniture', 'boxes', 'appliance'],
  other: ['hazard', 'compactor', 'no_access'],
} as const;

export const ISSUE_CATEGORIES = [
  ...ISSUE_CATEGORIES_BY_TYPE.violation,
  ...ISSUE_CATEGORIES_BY_TYPE.debris,
  ...ISSUE_CATEGORIES_BY_TYPE.other,
] as const;
export type IssueCategory = (typeof ISSUE_CATEGORIES)[number];

/** In lifecycle order. An issue can skip a status but never returns to an earlier one. */
export const ISSUE_STATUSES = [
  'open',
  'sent',
  'acknowledged',
  'resolved',
] as const;
export type IssueStatus = (typeof ISSUE_STATUSES)[number];

export const ISSUE_OUTCOMES = ['warned', 'fined', 'dismissed'] as const;
export type IssueOutcome = (typeof ISSUE_OUTCOMES)[number];

export const ISSUE_EVENT_KINDS = [
  'reported',
  'sent',
  'acknowledged',
  'outcome_recorded',
  'resolved',
] as const;
export type IssueEventKind = (typeof ISSUE_EVENT_KINDS)[number];

export const DELIVERY_CHANNELS = ['push', 'email'] as const;

export const MAX_BULK_ISSUE_COUNT = 1000;
export const MAX_EXPORTED_ISSUE_COUNT = 20_000;

/** The period over which a unit's violations are counted. */
export const VIOLATION_HISTORY_DAYS = 90;

export function isCategoryOfType(
  category: IssueCategory,
  type: IssueType,
): boolean {
  return ISSUE_CATEGORIES_BY_TYPE[type].some(code => code === category);
}

export function isUnacknowledged(status: string): boolean {
  return status === 'open' || status === 'sent';
}
