import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { OnboardingStep } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';

import { LocationSendingFacts } from './LocationSendingFacts';

/** A refused permission ends the step like "Not now": location sending stays off. */
export function LocationSendingStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['resorts', 'common']);
  const { resorts } = useRuntime();
  const optIn = useMutation({
    mutationFn: () => resorts.enableLocationSending({ withAnnouncements: false }),
    onSuccess: () => onDone(),
  });

  return (
    <OnboardingStep
      icon="location"
      title={t('sending.heading')}
      message={t('sending.message')}
      accept={{ label: t('sending.accept'), loading: optIn.isPending, onPress: () => optIn.mutate() }}
      skip={{ label: t('common:notNow'), onPress: onDone }}
    >
      <LocationSendingFacts />
    </OnboardingStep>
  );
}
