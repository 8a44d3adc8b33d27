import type { RequestBody } from './api';

export type CancellationScope = RequestBody<'post', '/schedule/restore'>;
export type PropertyScope = Pick<CancellationScope, 'region' | 'propertyId'>;
