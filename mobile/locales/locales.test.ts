import { createSettingsStore } from '@/stores/settings';

import { createFakeServices } from '../../dev/fakes/services';
import { createI18n } from '.';
import { en } from './en';
import { ja } from './ja';

/** Maps the path of every string to its sorted placeholders. A singular form may leave out `count`. */
function collectPlaceholders(value: unknown, path = ''): [string, string[]][] {
  if (typeof value === 'string') return [[path, [...new Set(value.match(/(?<={{)(?!count\b)\w+/g))].sort()]];
  return Object.entries(value as object).flatMap(([key, child]) => collectPlaceholders(child, `${path}/${key}`));
}

async function createPhone(languageTags: string[]) {
  const services = { ...(await createFakeServices()), getPreferredLanguageTags: () => languageTags };
  const settings = await createSettingsStore(services);
  return { services, settings, i18n: await createI18n(settings, services) };
}

it('uses the same placeholders in Japanese as in English', () => {
  expect(Object.fromEntries(collectPlaceholders(ja))).toEqual(Object.fromEntries(collectPlaceholders(en)));
});

it.each([
  [['ja-JP', 'en-US'], 'ja'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['ko-KR'], 'en'],
])('chooses for the system languages %j the language %s', async (languageTags, expected) => {
  const { i18n } = await createPhone(languageTags);

  expect(i18n.language).toBe(expected);
});

it('follows a change of the system language on return to the app', async () => {
  const languageTags = ['en-US'];
  const { services, i18n } = await createPhone(languageTags);

  languageTags.unshift('ja-JP');
  services.appState.setForeground(true);

  expect(i18n.language).toBe('ja');
});
