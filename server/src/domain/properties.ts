export const MAX_ADDRESS_LENGTH = 200;
export const MAX_ACCESS_NOTES_LENGTH = 1000;

/** What a new company completes, in order, before its first service date. */
export const SETUP_STEPS = ['property', 'units', 'porter', 'route'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];
