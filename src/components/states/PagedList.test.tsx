import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Text } from '../Text';
import { PagedList } from './PagedList';

interface Page {
  items: string[];
  nextCursor: string | null;
}

const FIRST_PAGE: Page = { items: ['Unit 101'], nextCursor: 'second' };
const LAST_PAGE: Page = { items: ['Unit 102'], nextCursor: null };

function renderList(fetchPage: () => Promise<Page>) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false } },
  });

  function UnitList() {
    const query = useInfiniteQuery(
      {
        queryKey: ['units'],
        queryFn: fetchPage,
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      queryClient,
    );
    return (
      <PagedList
        query={query}
        empty={<Text>No units</Text>}
        renderItem={({ item }) => <Text>{item}</Text>}
      />
    );
  }

  renderComponent(<UnitList />);
}

jest.useFakeTimers();

it('appends the next page at the end of the list', async () => {
  renderList(
    jest
      .fn()
      .mockResolvedValueOnce(FIRST_PAGE)
      .mockResolvedValueOnce(LAST_PAGE),
  );

  expect(await screen.findByText('Unit 102')).toBeOnTheScreen();
  expect(screen.getByText('Unit 101')).toBeOnTheScreen();
});

it('retries a failed next page', async () => {
  renderList(
    jest
      .fn()
      .mockResolvedValueOnce(FIRST_PAGE)
      .mockRejectedValueOnce(new Error('timeout'))
      .mockResolvedValueOnce(LAST_PAGE),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Unit 102')).toBeOnTheScreen();
});

it('shows the empty state when the first page has no items', async () => {
  renderList(async () => ({ items: [], nextCursor: null }));

  expect(await screen.findByText('No units')).toBeOnTheScreen();
});
