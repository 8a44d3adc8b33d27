import { z } from '@hono/zod-openapi';
import {
  BUILDING_SOURCES,
  DEFAULT_BUILDING_LABEL,
  IGNORED_ROW_REASONS,
} from '../../domain/units.ts';
import { nameSchema } from '../../http/schemas.ts';
import { addedCountsSchema, buildingInputSchema } from '../units/schemas.ts';

export const MAX_LISTED_ROWS_PER_REASON = 200;

const columnIndexSchema = z.coerce.number().int().nonnegative();

/** The text parts of a preview request. The server detects each option that is omitted. */
export const importOptionsSchema = z.object({
  unitColumnIndex: columnIndexSchema.optional(),
  buildingSource: z.enum(BUILDING_SOURCES).optional(),
  buildingColumnIndex: columnIndexSchema.optional(),
  defaultBuildingLabel: nameSchema.default(DEFAULT_BUILDING_LABEL),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const ignoredRowSchema = z
  .object({
    sheetName: z.string().nullable().describe('Null for a CSV file'),
    rowNumber: z.int(),
    reason: z.enum(IGNORED_ROW_REASONS),
  })
  .openapi('IgnoredRow');
export type IgnoredRow = z.infer<typeof ignoredRowSchema>;

export const importPreviewSchema = z
  .object({
    buildings: z.array(buildingInputSchema),
    ignoredRows: z
      .array(ignoredRowSchema)
      .describe(`The first ${MAX_LISTED_ROWS_PER_REASON} of each reason`),
    ignoredRowCounts: z.array(
      z.object({ reason: z.enum(IGNORED_ROW_REASONS), rowCount: z.int() }),
    ),
    ignoredSheetNames: z.array(z.string()),
    columnNames: z
      .array(z.string())
      .describe('Empty for a column without a header'),
    unitColumnIndex: z.int(),
    buildingSource: z.enum(BUILDING_SOURCES),
    buildingColumnIndex: z.int().nullable(),
    ...addedCountsSchema.shape,
  })
  .openapi('UnitImportPreview');
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importInputSchema = z.object({
  buildings: z.array(buildingInputSchema).min(1),
});
