import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { createApi, type Api } from '@/lib/api/client';
import { createQueryClient } from '@/lib/api/queryClient';
import { createI18n } from '@/locales';
import type { Services } from '@/services';
import { createSettingsStore, type SettingsStore } from '@/stores/settings';
import { createSpeaker, type Speaker } from '@/stores/speaker';

export interface CoreRuntime {
  services: Services;
  api: Api;
  queryClient: QueryClient;
  settings: SettingsStore;
  i18n: I18n;
  speaker: Speaker;
}

export async function createCoreRuntime(services: Services): Promise<CoreRuntime> {
  const [settings, queryClient] = await Promise.all([createSettingsStore(services), createQueryClient(services)]);
  return {
    services,
    api: createApi(services),
    queryClient,
    settings,
    i18n: await createI18n(settings, services),
    speaker: createSpeaker(services.speech),
  };
}
