export const SHIFT_STATUSES = ['open', 'closed', 'auto_closed'] as const;
