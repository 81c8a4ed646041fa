import { createTextSchema } from './textSchema';

test('an astral character counts as one', () => {
  expect(createTextSchema({ max: 2 }).safeParse('𝄞𝄞').success).toBe(true);
});

test('surrounding spaces do not count toward the minimum', () => {
  const schema = createTextSchema({ min: 5, max: 120 });

  expect(schema.safeParse('  abcd  ').success).toBe(false);
});
