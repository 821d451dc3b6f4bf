import type { i18n as I18n } from 'i18next';

import type { CallRuntime } from '@/runtime/call';
import type { CoreServices } from '@/services';
import type { PocketServices } from '@/services/pocket';

export interface PocketDependencies {
  services: CoreServices & PocketServices;
  call: Pick<CallRuntime, 'store' | 'scheduler'>;
  i18n: I18n;
}
