import { sortNaturally } from '../domain';

/** Returns the distinct regions of `properties` in natural order. */
export function listRegions(
  properties: readonly { region: string | null }[],
): string[] {
  const regions = new Set(properties.flatMap(({ region }) => region ?? []));
  return sortNaturally([...regions], String);
}
