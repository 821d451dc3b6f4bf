import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallMember } from '@/call/types';
import { Banner, Button, Text } from '@/components/ui';
import { useCallActions, useCallState } from '@/hooks/useCall';
import { colors, spacing } from '@/theme';

import { MEMBER_ROW_MAX_TEXT_SCALE } from './MemberRow';

/** For the end of a sheet. It asks for confirmation in place. */
export function RemoveMemberAction({ member, onRemoved }: { member: CallMember; onRemoved: () => void }) {
  const { t } = useTranslation(['call', 'common']);
  const call = useCallActions();
  const isServerConnected = useCallState((state) => state.isServerConnected);
  const [isConfirming, setIsConfirming] = useState(false);

  function removeMember() {
    call.removeMember(member.id);
    onRemoved();
  }

  if (!isServerConnected) return <Banner icon="cloud-offline" tone="neutral" title={t('remove.offline')} />;
  if (!isConfirming) {
    return (
      <Button
        variant="secondary"
        icon="person-remove-outline"
        label={t('remove.action')}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <View role="alert" style={styles.question}>
        <Text variant="bodyLarge" weight="bold" maxScale={MEMBER_ROW_MAX_TEXT_SCALE}>
          {t('remove.question', { name: member.displayName })}
        </Text>
        <Text color="textSecondary" maxScale={MEMBER_ROW_MAX_TEXT_SCALE}>
          {t('remove.consequence')}
        </Text>
      </View>
      <Button variant="destructive" label={t('remove.confirm')} onPress={removeMember} />
      <Button variant="secondary" label={t('common:cancel')} onPress={() => setIsConfirming(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xxs, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
});
