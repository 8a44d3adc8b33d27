import type { Grouping } from '../../services/analyticsQueries';

export type Dimension = Exclude<Grouping, 'date'>;

export const DIMENSIONS: readonly Dimension[] = [
  'property',
  'porter',
  'region',
];

export const FILTER_FIELDS = {
  property: 'propertyId',
  porter: 'porterId',
  region: 'region',
} as const;
