import { startTestServices } from '../../dev/testing/services';
import { queryClient } from './queryClient';
import { flushQueryCache } from './session';

const cards = Array.from({ length: 5000 }, (_, id) => ({
  id,
  text: 'é€𝄞'.repeat(114),
}));

async function startWithCards() {
  const context = await startTestServices();
  queryClient.setQueryData(['cards'], cards);
  await flushQueryCache();
  return context;
}

test('S5: 5,000 items of 1 KB are readable after a restart', async () => {
  const context = await startWithCards();

  await startTestServices(context);

  expect(queryClient.getQueryData(['cards'])).toEqual(cards);
});

test('S5: every stored value is valid UTF-8 below 1 MB', async () => {
  const { platform } = await startWithCards();

  const values = [...platform.keyValueStorage.values.values()];

  const invalidValues = values.filter(value => {
    const bytes = Buffer.from(value);
    return bytes.length >= 1_000_000 || bytes.toString() !== value;
  });
  expect(invalidValues).toHaveLength(0);
});

test('a small change does not rewrite a large query', async () => {
  const { platform } = await startWithCards();
  const setItem = jest.spyOn(platform.keyValueStorage, 'setItem');

  queryClient.setQueryData(['count'], 1);
  await flushQueryCache();

  expect(setItem.mock.calls.map(([, value]) => value).join('')).not.toContain(
    '€',
  );
});

test('an interrupted save leaves the previous value readable', async () => {
  const context = await startTestServices();
  queryClient.setQueryData(['note'], 'first');
  await flushQueryCache();
  const storage = context.platform.keyValueStorage;
  const { setItem } = storage;
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('disk full'));

  queryClient.setQueryData(['note'], 'second');
  await startTestServices(context);

  expect(queryClient.getQueryData(['note'])).toBe('first');
});

test('a removed query is absent after a restart', async () => {
  const context = await startWithCards();

  queryClient.removeQueries({ queryKey: ['cards'] });
  await startTestServices(context);

  expect(queryClient.getQueryData(['cards'])).toBeUndefined();
});

test('a query with persist false is not stored', async () => {
  const context = await startTestServices();
  await queryClient.fetchQuery({
    queryKey: ['search'],
    queryFn: () => 'result',
    meta: { persist: false },
  });

  await startTestServices(context);

  expect(queryClient.getQueryData(['search'])).toBeUndefined();
});

test('another user does not see the cached queries', async () => {
  const context = await startWithCards();

  await startTestServices({ ...context, user: { id: 'other-user' } });

  expect(queryClient.getQueryData(['cards'])).toBeUndefined();
});
