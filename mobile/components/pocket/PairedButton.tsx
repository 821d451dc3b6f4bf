import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Banner, Button, ConfirmSheet, ListRow, Text } from '@/components/ui';
import { useExternalButton, useExternalButtonState, useFormatButtonName } from '@/hooks/useExternalButton';
import { useSystemActions } from '@/hooks/useSystemActions';
import { isKeyboardKey, type ExternalButton } from '@/pocket/externalButtonState';
import { spacing } from '@/theme';

import { ButtonTest } from './ButtonTest';

function LockScreenRow({ button }: { button: ExternalButton }) {
  const { t } = useTranslation('pocket');
  const worksDetail = button.kind === 'smart' ? t('paired.worksLockedDetail') : t('paired.mediaKeyDetail');
  const needsScreen = isKeyboardKey(button);

  return (
    <ListRow
      icon={needsScreen ? 'warning-outline' : 'lock-closed-outline'}
      iconColor={needsScreen ? 'warning' : 'success'}
      title={needsScreen ? t('paired.needsScreen') : t('paired.worksLocked')}
      subtitle={needsScreen ? t('paired.needsScreenDetail') : worksDetail}
      divider={false}
    />
  );
}

export function PairedButton({ button }: { button: ExternalButton }) {
  const { t } = useTranslation(['pocket', 'common']);
  const { openSystemSettings } = useSystemActions();
  const { forgetButton } = useExternalButton();
  const name = useFormatButtonName()(button);
  const connection = useExternalButtonState((state) => state.connection ?? 'ready');
  const [isConfirmingForget, setIsConfirmingForget] = useState(false);
  const isUsable = connection === 'connected' || connection === 'ready';
  const hasBluetoothProblem = !isUsable && connection !== 'connecting';
  const settingsAction = { label: t('common:openSettings'), onPress: openSystemSettings };

  return (
    <>
      <View style={styles.identity}>
        <Text role="heading" variant="headline" align="center" numberOfLines={2}>
          {name}
        </Text>
        {!hasBluetoothProblem && (
          <Badge
            label={t(`connection.${connection}`)}
            icon={isUsable ? 'checkmark' : 'bluetooth'}
            tone={isUsable ? 'success' : 'warning'}
          />
        )}
      </View>
      {hasBluetoothProblem && (
        <Banner
          icon="bluetooth"
          title={t(`bluetooth.${connection}.title`)}
          message={t(`bluetooth.${connection}.message`)}
          action={connection === 'denied' ? settingsAction : undefined}
        />
      )}
      <ButtonTest isUsable={isUsable} hint={connection === 'connecting' ? t('paired.outOfRange') : undefined} />
      <View>
        <ListRow icon="headset-outline" title={t('paired.withEarphones')} subtitle={t('paired.togglesMute')} />
        <ListRow
          icon="volume-high-outline"
          title={t('paired.withoutEarphones')}
          subtitle={button.reportsRelease ? t('paired.holdToTalk') : t('paired.clickToTalk')}
        />
        <LockScreenRow button={button} />
      </View>
      <Button label={t('paired.forget')} variant="secondary" onPress={() => setIsConfirmingForget(true)} />
      <ConfirmSheet
        destructive
        visible={isConfirmingForget}
        title={t('paired.forgetTitle', { name })}
        message={t('paired.forgetMessage')}
        confirmLabel={t('paired.forgetConfirm')}
        onConfirm={forgetButton}
        onClose={() => setIsConfirmingForget(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
