import type { porterHome as english } from '../en/porterHome';

export const porterHome: typeof english = {};
