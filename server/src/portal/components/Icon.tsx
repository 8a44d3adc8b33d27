import { raw } from 'hono/html';
import type { FC } from 'hono/jsx';

const DATA_URL_PREFIX = 'data:image/svg+xml;utf8,';

/** Inlines a decorative icon, so that it takes the text color. `source` is an export of `ionicons/icons`. */
export const Icon: FC<{ source: string }> = ({ source }) =>
  raw(source.replace(`${DATA_URL_PREFIX}<svg`, '<svg aria-hidden="true"'));
