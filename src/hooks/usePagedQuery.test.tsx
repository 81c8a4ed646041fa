import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { startTestServices } from '../../dev/testing/services';
import { queryClient } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

function Wrapper({ children }) {
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

test('two loadMore calls at once append the next page once', async () => {
  await startTestServices();
  const fetchPage = jest.fn(async cursor =>
    cursor ? { items: [3] } : { items: [1, 2], nextCursor: 'next' },
  );
  const { result } = renderHook(
    () => usePagedQuery({ queryKey: ['numbers'], fetchPage }),
    { wrapper: Wrapper },
  );
  await waitFor(() => expect(result.current.items).toEqual([1, 2]));

  act(() => {
    result.current.loadMore();
    result.current.loadMore();
  });

  await waitFor(() => expect(result.current.items).toEqual([1, 2, 3]));
  expect(fetchPage).toHaveBeenCalledTimes(2);
});
