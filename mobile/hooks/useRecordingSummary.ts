import { useTranslation } from 'react-i18next';

import type { Recording } from '@/camera/types';
import type { IconName } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format';
import type { Tone } from '@/theme';

const APPEARANCES = {
  mixing: { icon: 'sync', tone: 'primary' },
  mixFailed: { icon: 'alert-circle', tone: 'warning' },
  savedToLibrary: { icon: 'checkmark-circle', tone: 'success' },
  keptInApp: { icon: 'phone-portrait-outline', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getDisplayStatus({ status, savedToLibrary }: Recording): keyof typeof APPEARANCES {
  if (status === 'ready') return savedToLibrary ? 'savedToLibrary' : 'keptInApp';
  return status === 'mixFailed' ? 'mixFailed' : 'mixing';
}

/** Describes a recording in the user's language. */
export function useRecordingSummary(recording: Recording) {
  const { t, i18n } = useTranslation('camera');
  const status = getDisplayStatus(recording);

  return {
    title: formatDayAndTime(recording.startedAtMs, i18n.language),
    voices: t(recording.includeVoices ? 'recordings.withVoices' : 'recordings.withoutVoices'),
    status: { ...APPEARANCES[status], label: t(`recordings.status.${status}`) },
  };
}
