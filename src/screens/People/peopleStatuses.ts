export const PEOPLE_STATUSES = ['active', 'invited', 'deactivated'] as const;
export type PeopleStatus = (typeof PEOPLE_STATUSES)[number];
