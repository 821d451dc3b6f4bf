import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, FieldError, Screen, ScreenHeader, Skeleton, Text, useIsCompactHeight } from '@/components/ui';
import { useStaffErrorText } from '@/hooks/useStaff';
import { useVenueBroadcast } from '@/hooks/useVenueBroadcast';
import { getResort, localizeName } from '@/lib/resortCatalog';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Venue } from '@/staff/types';
import { spacing } from '@/theme';

import { BroadcastCard } from './BroadcastCard';
import { BroadcastComposer } from './BroadcastComposer';
import { SignOutButton } from './SignOutButton';

function LiveActions({ onEdit }: { onEdit(): void }) {
  const { t } = useTranslation('staff');
  const { mc } = useRuntime().staff;
  const isCompact = useIsCompactHeight();
  const stop = useMutation({ mutationFn: mc.stopBroadcast });
  const errorText = useStaffErrorText(stop.error);

  return (
    <>
      {errorText && <FieldError message={errorText} />}
      <View style={[styles.actions, isCompact && styles.compactActions]}>
        <Button
          variant="secondary"
          icon={isCompact ? undefined : 'create-outline'}
          label={t('mc.edit')}
          style={isCompact && styles.compactAction}
          onPress={onEdit}
        />
        <Button
          variant="destructive"
          icon={isCompact ? undefined : 'stop'}
          label={t('mc.stop')}
          loading={stop.isPending}
          style={isCompact && styles.compactAction}
          onPress={() => stop.mutate()}
        />
      </View>
    </>
  );
}

export function McConsole({ venue }: { venue: Venue }) {
  const { t, i18n } = useTranslation(['staff', 'common']);
  const { mc } = useRuntime().staff;
  const { status, broadcast } = useVenueBroadcast(venue);
  const [editedId, setEditedId] = useState<string>();
  const isEditing = broadcast !== undefined && broadcast.id === editedId;
  const shownBroadcast = isEditing ? undefined : broadcast;

  function startEditing(): void {
    mc.draft.setState(({ text }) => ({ text: text || (broadcast?.text ?? '') }));
    setEditedId(broadcast?.id);
  }

  function closeComposer(): void {
    mc.draft.setState({ text: '' });
    setEditedId(undefined);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('mc.title')}
          right={<SignOutButton message={t('mc.signOut')} onSignOut={mc.signOut} />}
        />
      }
      contentStyle={styles.content}
      footer={shownBroadcast && <LiveActions onEdit={startEditing} />}
    >
      <View>
        <Text role="heading" variant="title" maxScale={1.3}>
          {venue.name}
        </Text>
        <Text color="textSecondary">
          {t('mc.audience', { resort: localizeName(getResort(venue.resortId).name, i18n.language) })}
        </Text>
      </View>
      {status === 'offline' && <Banner icon="cloud-offline" title={t('common:offline.title')} />}
      {status === 'loading' && <Skeleton height={160} />}
      {shownBroadcast && <BroadcastCard broadcast={shownBroadcast} />}
      {status !== 'loading' && !shownBroadcast && (
        <BroadcastComposer venueName={venue.name} isEdit={isEditing} onSent={closeComposer} />
      )}
      {isEditing && <Button variant="plain" label={t('mc.discard')} onPress={closeComposer} />}
      <Banner
        icon="information-circle-outline"
        tone="neutral"
        title={t('mc.notEmergency')}
        message={t('mc.notEmergencyDetail')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  actions: { gap: spacing.md },
  compactActions: { flexDirection: 'row' },
  compactAction: { flex: 1 },
});
