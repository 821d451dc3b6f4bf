import { StyleSheet } from 'react-native';

import { Button, type ButtonVariant } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useTalkControl } from '@/hooks/useTalkControl';
import { type Tone, touchTargets } from '@/theme';

import { CallActionButton } from './CallActionButton';

const PILL_VARIANTS: Partial<Record<Tone, ButtonVariant>> = {
  primary: 'primary',
  transmitting: 'transmitting',
  error: 'destructive',
};

/** The talk or mute control for screens other than Call. Keep it outside scroll views, which cancel a hold. */
export function TalkControl({ variant }: { variant: 'pill' | 'round' }) {
  const isInCall = useCallState((state) => state.phase === 'active');
  const { label, icon, tone, gesture, pressableProps } = useTalkControl();

  if (!isInCall) return null;
  if (variant === 'round') {
    const roundTone = tone === 'primary' ? 'neutral' : tone;
    return <CallActionButton key={gesture} overlay icon={icon} label={label} tone={roundTone} {...pressableProps} />;
  }
  return (
    <Button
      key={gesture}
      icon={icon}
      label={label}
      variant={PILL_VARIANTS[tone] ?? 'secondary'}
      style={styles.pill}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: touchTargets.callControl },
});
