import type { properties as english } from '../en/properties';

export const properties: typeof english = {};
