import type { branding as english } from '../en/branding';

export const branding: typeof english = {};
