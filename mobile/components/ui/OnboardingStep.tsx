import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { useIsCompactHeight, useIsLargeText, useIsSpaceLimited } from './contexts';
import type { Action } from './EmptyState';
import type { IconName } from './Icon';
import { Orb } from './Orb';
import { OrbStage } from './OrbStage';
import { ScrollRegion } from './ScrollRegion';
import { Text } from './Text';

interface OnboardingStepProps {
  icon: IconName;
  title: string;
  message: string;
  accept: Pick<ButtonProps, 'label' | 'onPress' | 'loading'>;
  skip: Action;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** The body of one onboarding page: a request that can be accepted or skipped. Both buttons stay in view. */
export function OnboardingStep({ icon, title, message, accept, skip, children }: OnboardingStepProps) {
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const isSpaceLimited = useIsSpaceLimited();

  return (
    <>
      <ScrollRegion fill>
        {!isSpaceLimited && (
          <OrbStage minSize={96} maxSize={isCompact || isLargeText ? 140 : 190}>
            {(size) => <Orb size={size} icon={icon} />}
          </OrbStage>
        )}
        <Text role="heading" variant={isCompact ? 'headline' : 'title'} style={styles.title}>
          {title}
        </Text>
        <Text variant={isCompact ? 'body' : 'bodyLarge'} color="textSecondary">
          {message}
        </Text>
        {children}
      </ScrollRegion>
      <View style={styles.actions}>
        <Button {...accept} />
        <Button variant="plain" label={skip.label} onPress={() => skip.onPress()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
