import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { PagedList } from './PagedList';

function renderList(overrides = {}) {
  const pagination = {
    hasNextPage: true,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
    ...overrides,
  };
  render(
    <PagedList
      aria-label="Offers"
      data={[]}
      renderItem={() => null}
      pagination={pagination}
    />,
  );
  return pagination.fetchNextPage;
}

test('reaching the end fetches the next page', () => {
  const fetchNextPage = renderList();
  fireEvent(screen.getByLabelText('Offers'), 'endReached');
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a failed page is fetched again only on request', () => {
  const fetchNextPage = renderList({ isFetchNextPageError: true });
  fireEvent(screen.getByLabelText('Offers'), 'endReached');
  expect(fetchNextPage).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Réessayer' }));
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
