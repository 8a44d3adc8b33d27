import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Text } from '../Text';
import { QueryBoundary, type QueryState } from './QueryBoundary';

type QueryOverrides = Partial<QueryState<string[]>>;

function renderBoundary(initialOverrides: QueryOverrides) {
  const refetch = jest.fn();
  const buildBoundary = (overrides: QueryOverrides) => (
    <QueryBoundary
      query={{
        data: undefined,
        error: null,
        fetchStatus: 'idle',
        refetch,
        ...overrides,
      }}
      isEmpty={names => names.length === 0}
      empty={<Text>No properties</Text>}
    >
      {names => <Text>{names.join()}</Text>}
    </QueryBoundary>
  );
  renderComponent(buildBoundary(initialOverrides));
  return {
    refetch,
    setQuery: (overrides: QueryOverrides) =>
      screen.rerender(buildBoundary(overrides)),
  };
}

function createError(fields: { code: string; status?: number }): Error {
  return Object.assign(new Error('request failed'), fields);
}

it('shows a skeleton during the first fetch', () => {
  renderBoundary({ fetchStatus: 'fetching' });

  expect(screen.getByLabelText('Loading')).toBeBusy();
});

it('shows the offline state when the first fetch is paused', () => {
  renderBoundary({ fetchStatus: 'paused' });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it('shows the empty state', () => {
  renderBoundary({ data: [] });

  expect(screen.getByText('No properties')).toBeOnTheScreen();
});

it.each([
  ['timeout', /took too long/],
  ['unlisted_code', /Something went wrong/],
])('shows the wording for the error code %s', (code, expected) => {
  renderBoundary({ error: createError({ code }) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('refetches when Retry is pressed', () => {
  const { refetch } = renderBoundary({
    error: createError({ code: 'timeout' }),
  });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps the error on screen while the failed query refetches', () => {
  const { setQuery } = renderBoundary({
    error: createError({ code: 'timeout' }),
  });

  setQuery({ fetchStatus: 'fetching', errorUpdateCount: 1 });

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

it('shows a skeleton when another query replaces a failed one', () => {
  const { setQuery } = renderBoundary({
    error: createError({ code: 'timeout' }),
  });

  setQuery({ fetchStatus: 'fetching', errorUpdateCount: 0 });

  expect(screen.getByLabelText('Loading')).toBeBusy();
});

it('keeps cached data, with a notice, when a refetch fails', () => {
  renderBoundary({
    data: ['Alder Creek'],
    error: createError({ code: 'timeout' }),
  });

  expect(screen.getByText('Alder Creek')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn't refresh/)).toBeOnTheScreen();
});

it('keeps cached data, with a notice, while offline', () => {
  renderBoundary({ data: ['Alder Creek'], fetchStatus: 'paused' });

  expect(screen.getByText('Alder Creek')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it('hides cached data once the server refuses access', () => {
  renderBoundary({
    data: ['Alder Creek'],
    error: createError({ code: 'forbidden', status: 403 }),
  });

  expect(screen.queryByText('Alder Creek')).not.toBeOnTheScreen();
});
