import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContourBackground } from '@/components/home/ContourBackground';
import { LocationSendingStep } from '@/components/resorts/LocationSendingStep';
import { OnboardingStep, Screen } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, radii, spacing } from '@/theme';

const STEP_NUMBERS = [1, 2];

function StepProgress({ stepNumber }: { stepNumber: number }) {
  const { t } = useTranslation('start');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { stepNumber, stepCount: STEP_NUMBERS.length })}
      style={styles.progress}
    >
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
      ))}
    </View>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation(['start', 'common']);
  const { services, settings } = useRuntime();
  const [stepNumber, setStepNumber] = useState(1);

  async function requestMicrophone() {
    await services.permissions
      .requestPermission('microphone')
      .catch((error: unknown) => services.logError('requesting the microphone permission', error));
    setStepNumber(2);
  }

  return (
    <Screen scroll={false} contentStyle={styles.content} background={<ContourBackground />}>
      <StepProgress stepNumber={stepNumber} />
      {stepNumber === 1 ? (
        <OnboardingStep
          icon="mic"
          title={t('onboarding.title')}
          message={t('onboarding.message')}
          accept={{ label: t('onboarding.allow'), onPress: requestMicrophone }}
          skip={{ label: t('common:notNow'), onPress: () => setStepNumber(2) }}
        />
      ) : (
        <LocationSendingStep onDone={() => settings.setState({ hasCompletedOnboarding: true })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: 0 },
  progress: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.primary },
});
