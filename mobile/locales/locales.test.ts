import { en } from './en';
import { ja } from './ja';

/** Maps the path of every string to the sorted names of its placeholders. */
function collectPlaceholders(value: unknown, path = ''): [string, string[]][] {
  if (typeof value === 'string') return [[path, [...new Set(value.match(/(?<={{)\w+/g))].sort()]];
  return Object.entries(value as object).flatMap(([key, child]) => collectPlaceholders(child, `${path}/${key}`));
}

it('uses the same placeholders in Japanese as in English', () => {
  expect(Object.fromEntries(collectPlaceholders(ja))).toEqual(Object.fromEntries(collectPlaceholders(en)));
});
