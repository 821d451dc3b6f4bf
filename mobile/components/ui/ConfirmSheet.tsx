import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { useIsCompactHeight } from './contexts';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  error,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation('common');
  const isCompact = useIsCompactHeight();

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <Text variant={isCompact ? 'body' : 'bodyLarge'} color="textSecondary" maxScale={1.6} style={styles.message}>
        {message}
      </Text>
      {error && <FieldError message={error} />}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        loading={loading}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
