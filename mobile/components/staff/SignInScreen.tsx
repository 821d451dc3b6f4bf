import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, EmptyState, Screen, ScreenHeader, Text, TextField } from '@/components/ui';
import type { TextFieldProps } from '@/components/ui';
import { useStaffSignIn } from '@/hooks/useStaffSignIn';
import { formatDuration } from '@/lib/format';
import { spacing } from '@/theme';

import { FEATURE_APPEARANCES, type StaffRole } from './featureAppearances';
import { FormSkeleton } from './FormSkeleton';
import { StaffHeading } from './StaffHeading';
import { StaffOrb } from './StaffOrb';

interface SignInScreenProps {
  role: StaffRole;
  /** The server refused the previous session. */
  wasRefused: boolean;
  inputProps: Partial<TextFieldProps>;
  onSignIn(secret: string): Promise<void>;
  /** Shown above the field. */
  children?: ReactNode;
}

export function SignInScreen({ role, wasRefused, inputProps, onSignIn, children }: SignInScreenProps) {
  const { t } = useTranslation('staff');
  const { lockout, submit, isSubmitting, fieldProps } = useStaffSignIn(onSignIn, t(`${role}.secretEmpty`));
  const header = <ScreenHeader title={t(`${role}.title`)} />;

  if (lockout.isPending) {
    return (
      <Screen header={header}>
        <FormSkeleton />
      </Screen>
    );
  }
  if (lockout.remainingS > 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock-closed"
          tone="warning"
          title={t('signIn.lockedTitle')}
          message={t('signIn.lockedMessage')}
        >
          <Text role="timer" variant="display" color="warning" numeric tabular style={styles.countdown}>
            {formatDuration(lockout.remainingS)}
          </Text>
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={<Button label={t('signIn.submit')} loading={isSubmitting} onPress={submit} />}
    >
      <StaffOrb {...FEATURE_APPEARANCES[role]} />
      <StaffHeading title={t(`${role}.signInTitle`)} />
      {wasRefused && <Banner icon="log-out-outline" title={t('signIn.signedOut')} message={t(`${role}.refused`)} />}
      {children}
      <TextField label={t(`${role}.secretLabel`)} hint={t(`${role}.secretHint`)} {...inputProps} {...fieldProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: 0, paddingBottom: spacing.lg },
  countdown: { letterSpacing: 0 },
});
