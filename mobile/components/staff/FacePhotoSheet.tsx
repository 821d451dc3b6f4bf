import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, FieldError, ListRow, Sheet, Text, useToast } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useGuideRole, useHasOwnPhoto, useStaffErrorText } from '@/hooks/useStaff';
import { useRuntime } from '@/runtime/RuntimeContext';

function ConsentSheet() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const showToast = useToast();
  const { facePhoto } = useRuntime().staff;
  const roomId = useCallState((state) => state.room?.id);
  const company = useCallState((state) => state.room?.guideCompany?.name);
  const hasPhoto = useHasOwnPhoto();
  const isUnanswered = useStore(facePhoto.prompt, (state) => state.answeredRoomId !== roomId);
  const isFocused = useIsFocused();
  const withdrawal = useMutation({
    mutationFn: facePhoto.withdrawPhoto,
    onSuccess() {
      closeSheet();
      showToast({ message: t('photo.removed'), icon: 'checkmark-circle' });
    },
  });
  const errorText = useStaffErrorText(withdrawal.error);

  function closeSheet(): void {
    facePhoto.prompt.setState({ answeredRoomId: roomId });
    withdrawal.reset();
  }

  function openCamera(): void {
    closeSheet();
    navigation.navigate('FacePhoto');
  }

  return (
    <Sheet visible={isFocused && isUnanswered} title={t('photo.guidedBy', { company })} onClose={closeSheet}>
      <Text color="textSecondary" maxScale={1.4}>
        {t(hasPhoto ? 'photo.sharedMessage' : 'photo.invitation')}
      </Text>
      <View>
        <ListRow
          icon="eye-outline"
          title={t('photo.audience')}
          subtitle={t('photo.audienceDetail', { company })}
          maxScale={1.4}
        />
        <ListRow
          icon="trash-outline"
          title={t('photo.retention')}
          subtitle={t('photo.retentionDetail')}
          maxScale={1.4}
          divider={false}
        />
      </View>
      {errorText && <FieldError message={errorText} />}
      <Button icon="camera" label={t(hasPhoto ? 'photo.replace' : 'photo.add')} onPress={openCamera} />
      {hasPhoto ? (
        <Button
          variant="destructive"
          label={t('photo.remove')}
          loading={withdrawal.isPending}
          onPress={() => withdrawal.mutate()}
        />
      ) : (
        <Button variant="secondary" label={t('photo.skip')} onPress={closeSheet} />
      )}
    </Sheet>
  );
}

/** Asks a customer for a photo the first time in a guide's room, and again when they open it from their card. */
export function FacePhotoSheet() {
  return useGuideRole() === 'customer' ? <ConsentSheet /> : null;
}
