import type { FC } from 'hono/jsx';
import { arrowForward } from 'ionicons/icons';
import { appendQuery, type QueryParams } from '../paths.ts';
import { Icon } from './Icon.tsx';

interface PaginationProps {
  path: string;
  /** The current page's query, including its `cursor`. */
  query: QueryParams;
  nextCursor: string | null;
  nextLabel: string;
}

export const Pagination: FC<PaginationProps> = ({
  path,
  query,
  nextCursor,
  nextLabel,
}) => {
  if (!query.cursor && !nextCursor) {
    return null;
  }
  return (
    <nav class="pagination" aria-label="Pages">
      {query.cursor && (
        <a class="button" href={appendQuery(path, { ...query, cursor: null })}>
          First page
        </a>
      )}
      {nextCursor && (
        <a
          class="button"
          rel="next"
          href={appendQuery(path, { ...query, cursor: nextCursor })}
        >
          {nextLabel}
          <Icon source={arrowForward} />
        </a>
      )}
    </nav>
  );
};
