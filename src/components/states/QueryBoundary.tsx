import type { UseQueryResult } from '@tanstack/react-query';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../i18n';
import { Banner } from '../Banner';
import { BodyContext } from '../layout/BodyContext';
import { ScrollBody } from '../layout/ScrollBody';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** The fields of a React Query result that decide which state is shown. */
export interface QueryState<Data> extends Pick<UseQueryResult, 'fetchStatus'> {
  data: Data | undefined;
  error: unknown;
  /** 0 tells a new query key from a refetch of the one that failed. */
  errorUpdateCount?: number;
  refetch: () => Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** Defaults to three card shapes. */
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  /** Shown instead of `children` when `isEmpty` returns true. */
  empty?: ReactNode;
  /** Omits the notice above cached data, for a screen that shows connectivity itself. */
  hideStaleNotice?: boolean;
}

/** After a 403 or 404 the user may no longer see the cached data. */
function isAccessRevoked(error: unknown): boolean {
  return (
    error instanceof Error &&
    'status' in error &&
    (error.status === 403 || error.status === 404)
  );
}

/** React Query clears `error` while a query without data refetches, which would flash the skeleton. */
function useLastError({
  error,
  errorUpdateCount,
}: QueryState<unknown>): unknown {
  const [lastError, setLastError] = useState(error);
  const currentError = error ?? (errorUpdateCount === 0 ? null : lastError);
  if (currentError !== lastError) {
    setLastError(currentError);
  }
  return currentError;
}

function NoDataState({
  query,
  skeleton,
}: Pick<QueryBoundaryProps<unknown>, 'query' | 'skeleton'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const error = useLastError(query);
  const retryAction = {
    label: t('actions.retry'),
    icon: 'refresh',
    loading: query.fetchStatus === 'fetching',
    onPress: query.refetch,
  } as const;

  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color="error"
        title={t('states.loadFailed')}
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('states.loading')}
      style={styles.skeleton}
    >
      {skeleton ?? <SkeletonList />}
    </View>
  );
}

function StaleNotice({
  query,
}: {
  query: QueryState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isPadded } = useContext(BodyContext);
  const style = !isPadded && styles.noticeMargin;

  if (query.fetchStatus === 'paused') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t('states.offlineCached')}
        style={style}
      />
    );
  }
  if (query.error) {
    return (
      <Banner
        tone="warning"
        message={t('states.refreshFailed')}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
        style={style}
      />
    );
  }
  return null;
}

/** Renders a query's loading, offline, error and empty states. Cached data stays visible when a refetch fails. */
export function QueryBoundary<Data>({
  query,
  children,
  skeleton,
  isEmpty,
  empty,
  hideStaleNotice = false,
}: QueryBoundaryProps<Data>): ReactElement {
  const { isPadded } = useContext(BodyContext);

  function renderPadded(content: ReactNode): ReactElement {
    return isPadded ? (
      <>{content}</>
    ) : (
      <ScrollBody onRefresh={query.refetch}>{content}</ScrollBody>
    );
  }

  if (query.data === undefined || isAccessRevoked(query.error)) {
    return renderPadded(<NoDataState query={query} skeleton={skeleton} />);
  }
  return (
    <>
      {!hideStaleNotice && <StaleNotice query={query} />}
      {isEmpty?.(query.data) ? renderPadded(empty) : children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  noticeMargin: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});
