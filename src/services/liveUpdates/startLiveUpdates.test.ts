import { QueryObserver, type QueryMeta } from '@tanstack/react-query';

import { startTestPhone, type SetUp } from '../../../test/testPhone';
import { ConnectionError } from '../apiErrors';
import { startLiveUpdates } from './startLiveUpdates';

const PROGRESS_CHANGE = { topic: 'progress', propertyId: 'alder' } as const;

let stopObserving = () => {};
afterEach(() => stopObserving());

interface ObserveOptions {
  meta?: QueryMeta;
  setUp?: SetUp;
}

/** Observes a "progress" query that returns `source.value` as it was when the fetch began. */
async function observeProgress({ meta, setUp }: ObserveOptions = {}) {
  const phone = await startTestPhone({ role: 'admin', setUp });
  const { queryClient } = phone.getUserServices();
  const source = { value: 0, latencyMs: 0 };
  const queryFn = jest.fn(async () => {
    const { value, latencyMs } = source;
    await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
    return value;
  });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['progress'],
    queryFn,
    meta,
  });
  queryClient.mount();
  observer.subscribe(() => {});
  const stopLiveUpdates = startLiveUpdates(
    phone.dependencies,
    phone.getUserServices(),
  );
  stopObserving = () => {
    stopLiveUpdates();
    observer.destroy();
    queryClient.unmount();
  };
  await jest.advanceTimersByTimeAsync(3_000);
  queryFn.mockClear();
  return {
    ...phone,
    source,
    queryFn,
    getData: () => observer.getCurrentResult().data,
  };
}

it.each([
  ['progress', 'alder', 1],
  ['progress', null, 1],
  ['schedule', 'alder', 1],
  ['progress', 'marlowe', 0],
  ['issues', 'alder', 0],
] as const)(
  'answers topic %s of property %s with %d refetches',
  async (topic, propertyId, expectedCount) => {
    const { server, queryFn } = await observeProgress({
      meta: { propertyId: 'alder', additionalTopics: ['schedule'] },
    });

    server.publishChange({ topic, propertyId });
    await jest.advanceTimersByTimeAsync(100);

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('with a change every 100 ms for 5 s', () => {
  async function publishChanges(latencyMs: number) {
    const context = await observeProgress();
    context.source.latencyMs = latencyMs;
    while (context.source.value < 50) {
      context.source.value += 1;
      context.server.publishChange(PROGRESS_CHANGE);
      await jest.advanceTimersByTimeAsync(100);
    }
    return context;
  }

  it('refetches once a second', async () => {
    const { queryFn } = await publishChanges(50);

    expect(queryFn).toHaveBeenCalledTimes(6);
  });

  it('lets a slow fetch finish', async () => {
    const { getData } = await publishChanges(2_500);

    expect(getData()).toBeGreaterThan(0);
  });

  it('ends with the change that arrived during the last fetch', async () => {
    const { getData } = await publishChanges(2_500);

    await jest.advanceTimersByTimeAsync(4_000);

    expect(getData()).toBe(50);
  });
});

it('fetches the changes that a dropped stream missed', async () => {
  const { dependencies, source, getData } = await observeProgress();

  dependencies.eventStream.dropConnections();
  source.value = 1;
  await jest.advanceTimersByTimeAsync(2_000);

  expect(getData()).toBe(1);
});

it('reconnects with a new token after the access token expired', async () => {
  const { dependencies, server, queryFn } = await observeProgress();

  server.expireAccessTokens();
  dependencies.eventStream.dropConnections();
  await jest.advanceTimersByTimeAsync(4_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('replaces a connection that delivers no pings', async () => {
  const { server, dependencies } = await observeProgress({
    setUp: environment =>
      environment.server.injectFault(
        { type: 'hang' },
        { path: '/events', count: 1 },
      ),
  });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(server.requests.filter(({ path }) => path === '/events')).toHaveLength(
    2,
  );
  expect(dependencies.eventStream.getConnectionCount()).toBe(1);
});

it('polls while a proxy answers in place of the stream', async () => {
  const { queryFn } = await observeProgress({
    setUp: ({ server }) =>
      server.injectFault({ type: 'captive_portal' }, { path: '/events' }),
  });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(4);
});

it('refetches only hourly while the stream reports no change', async () => {
  const { queryFn } = await observeProgress();

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('retries a failed fetch while the OS wrongly reports offline', async () => {
  const { server, source, queryFn, getData } = await observeProgress({
    setUp: ({ dependencies }) =>
      dependencies.connectivity.setReportedOnline(false),
  });
  queryFn.mockRejectedValueOnce(
    new ConnectionError('network_error', 'connection reset'),
  );

  source.value = 1;
  server.publishChange(PROGRESS_CHANGE);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(getData()).toBe(1);
});
