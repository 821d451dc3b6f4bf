import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { Orb, OrbStage, Text, type IconName } from '@/components/ui';
import { useExternalButtonState } from '@/hooks/useExternalButton';
import type { Tone } from '@/theme';

const APPEARANCES = {
  notConnected: { icon: 'bluetooth', tone: 'neutral' },
  test: { icon: 'radio-button-on', tone: 'primary' },
  held: { icon: 'radio-button-on', tone: 'transmitting' },
  works: { icon: 'checkmark', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** Responds to the physical button, with a pulse for every press. */
export function ButtonTest({ isUsable, hint }: { isUsable: boolean; hint?: string }) {
  const { t } = useTranslation('pocket');
  const pressCount = useExternalButtonState((state) => state.pressCount);
  const isHeld = useExternalButtonState((state) => state.isHeld);
  const ringLevel = useSharedValue(0);

  useEffect(() => {
    if (pressCount > 0) ringLevel.set(withSequence(withTiming(1, { duration: 80 }), withTiming(0, { duration: 400 })));
  }, [pressCount, ringLevel]);

  function getStatus(): keyof typeof APPEARANCES {
    if (!isUsable) return 'notConnected';
    if (isHeld) return 'held';
    return pressCount > 0 ? 'works' : 'test';
  }

  const status = getStatus();
  // The space keeps the line's height, so that the first press does not resize the orb.
  const pressSummary = isUsable && pressCount > 0 ? t('paired.pressCount', { count: pressCount }) : ' ';

  return (
    <>
      <OrbStage maxSize={180}>
        {(size) => <Orb size={size} label={t(`paired.${status}`)} level={ringLevel} {...APPEARANCES[status]} />}
      </OrbStage>
      <Text aria-live="polite" variant="caption" color="textSecondary" align="center" maxScale={1.5}>
        {hint ?? pressSummary}
      </Text>
    </>
  );
}
