import { useTranslation } from 'react-i18next';

import { formatResortTime } from '@/lib/formatResortTime';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Returns a function that formats a time in Japan time and the app's language. */
export function useResortTime(): (time: string | number) => string {
  const { i18n } = useTranslation();
  const { clock } = useRuntime().services;
  return (time) => formatResortTime(time, clock.getWallTimeMs(), i18n.language);
}
