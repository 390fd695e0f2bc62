import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { PaginatedList } from './PaginatedList';
import { Text } from './Text';

jest.useFakeTimers();

const ITEMS = Array.from({ length: 200 }, (_, index) => `Item ${index}`);
const fetchNextPage = jest.fn();

function List({ isFetching }: { isFetching: boolean }): ReactElement {
  const query = { data: ITEMS, error: null, refetch: async () => {}, hasNextPage: true };
  return (
    <PaginatedList
      query={{ ...query, isFetching, fetchNextPage }}
      items={ITEMS}
      keyExtractor={item => item}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={null}
    />
  );
}

function reachEnd(): void {
  act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());
}

beforeEach(() => fetchNextPage.mockClear());

test('reaching the end requests the next page', async () => {
  await renderWithProviders(<List isFetching={false} />);

  reachEnd();

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('reaching the end during a refresh requests the next page after it', async () => {
  await renderWithProviders(<List isFetching />);
  reachEnd();
  expect(fetchNextPage).not.toHaveBeenCalled();

  screen.rerender(<List isFetching={false} />);

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
