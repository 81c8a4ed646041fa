import { resources } from '.';

function listEntries(value: unknown, path = ''): [string, string][] {
  if (typeof value === 'string') {
    return [[path, value]];
  }
  return Object.entries(value as object).flatMap(([key, child]) =>
    listEntries(child, `${path}/${key}`),
  );
}

function listKeys(value: unknown) {
  return listEntries(value)
    .map(([key]) => key)
    .sort();
}

test('French and English hold the same keys', () => {
  expect(listKeys(resources.en)).toEqual(listKeys(resources.fr));
});

test('no translation is empty', () => {
  expect(listEntries(resources).filter(([, text]) => text === '')).toEqual([]);
});
