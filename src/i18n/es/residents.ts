import type { residents as english } from '../en/residents';

export const residents: typeof english = {};
