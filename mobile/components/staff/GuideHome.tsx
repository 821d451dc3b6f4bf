import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RejoinButton } from '@/components/home/RejoinButton';
import { describeCallError } from '@/components/room/describeCallError';
import { Banner, Button, FieldError, ListRow, Screen, ScreenHeader, TextField } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useDisplayNameField } from '@/hooks/useDisplayNameField';
import { useRoomEntry } from '@/hooks/useRoomEntry';
import { useGuideRole, useStaffErrorText } from '@/hooks/useStaff';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { GuideAccount } from '@/staff/types';

import { FEATURE_APPEARANCES } from './featureAppearances';
import { SignOutButton } from './SignOutButton';
import { StaffHeading } from './StaffHeading';
import { StaffOrb } from './StaffOrb';

export function GuideHome({ account }: { account: GuideAccount }) {
  const { t } = useTranslation('staff');
  const translateStart = useTranslation('start').t;
  const navigation = useNavigation();
  const { call, staff } = useRuntime();
  const isGuiding = useGuideRole() === 'guide';
  const isInCall = useCallState((state) => state.phase === 'active');
  const { fieldProps, submitName } = useDisplayNameField();
  const entry = useRoomEntry();
  const creation = useMutation({ mutationFn: staff.guide.createRoom });
  const creationErrorText = useStaffErrorText(creation.error);
  // Without signal, the account saved at sign-in is shown.
  const { data: profile = account } = useQuery({
    queryKey: ['guideProfile', account.id],
    queryFn: staff.guide.fetchProfile,
  });

  /** The console sits above Call, which closes both when the call ends. */
  function openConsole(): void {
    navigation.reset({ index: 2, routes: [{ name: 'Tabs' }, { name: 'Call' }, { name: 'GuideConsole' }] });
  }

  function startCall(): void {
    const displayName = submitName();
    if (displayName === null) return;
    entry.clearError();
    creation.mutate(undefined, {
      async onSuccess({ code }) {
        if (await entry.trackAttempt(call.store.getState().joinRoom(code, displayName))) openConsole();
      },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('guide.title')}
          right={<SignOutButton message={t('guide.signOut')} onSignOut={staff.guide.signOut} />}
        />
      }
      footer={
        <>
          {creationErrorText && <FieldError message={creationErrorText} />}
          {entry.error && <FieldError {...describeCallError(entry.error, translateStart)} />}
          <RejoinButton />
          <Button
            icon={isGuiding ? 'map' : 'call'}
            label={t(isGuiding ? 'guide.openConsole' : 'guide.startCall')}
            loading={creation.isPending || entry.status === 'pending'}
            onPress={isGuiding ? openConsole : startCall}
          />
        </>
      }
    >
      <StaffOrb {...FEATURE_APPEARANCES.guide} />
      <StaffHeading title={profile.companyName} subtitle={profile.email} />
      {isInCall && !isGuiding && <Banner icon="call" title={t('guide.leavesCall')} />}
      {!isGuiding && <TextField {...fieldProps} hint={t('guide.nameHint')} returnKeyType="done" />}
      <View>
        <ListRow
          icon="people-outline"
          title={t('guide.sizeTitle', { maxMembers: profile.maxMembers })}
          subtitle={t('guide.sizeDetail')}
          maxScale={1.5}
        />
        <ListRow
          icon="happy-outline"
          title={t('guide.photosTitle')}
          subtitle={t('guide.photosDetail')}
          maxScale={1.5}
          divider={false}
        />
      </View>
    </Screen>
  );
}
