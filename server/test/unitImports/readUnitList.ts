import {
  parseUnitList,
  type UnitList,
} from '../../src/features/unitImports/parseUnitList.ts';
import { importOptionsSchema } from '../../src/features/unitImports/schemas.ts';

/** Parses a file that is given as bytes or as the lines of a CSV file. */
export function readUnitList(
  file: Buffer | string[],
  options: object = {},
): Promise<UnitList> {
  const content = Array.isArray(file) ? Buffer.from(file.join('\n')) : file;
  return parseUnitList(content, importOptionsSchema.parse(options));
}

/** Returns the unit numbers of a file by building label. */
export async function readBuildings(
  file: Buffer | string[],
  options?: object,
): Promise<Record<string, string[]>> {
  const { buildings } = await readUnitList(file, options);
  return Object.fromEntries(
    buildings.map(({ label, unitNumbers }) => [label, unitNumbers]),
  );
}
