import { z } from '@hono/zod-openapi';
import { ApiError } from '../errors.ts';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 1000;
const MAX_CURSOR_LENGTH = 1000;

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .max(MAX_CURSOR_LENGTH)
    .optional()
    .describe('`nextCursor` of the previous page'),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Builds a page from a query for `limit + 1` rows. The cursor holds the last item's sort key. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => object,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString(
      'base64url',
    ),
  };
}

/** Returns the sort key that `buildPage` encoded, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError(
      'invalid_request',
      'cursor: not a nextCursor value of this list',
    );
  }
}
