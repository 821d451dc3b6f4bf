import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Avatar, Button, ConfirmSheet, Screen, ScreenHeader, TextField, useIsCompactHeight } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useDisplayNameField } from '@/hooks/useDisplayNameField';
import { spacing } from '@/theme';

export function DisplayNameScreen() {
  const { t } = useTranslation(['settings', 'start', 'common']);
  const navigation = useNavigation();
  const isInCall = useCallState((state) => state.phase === 'active');
  const { fieldProps, submitName, isChanged } = useDisplayNameField();
  const isCompact = useIsCompactHeight();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isChanged, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Going back waits for the render in which `usePreventRemove` sees the saved name.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const saveName = () => setIsSaved(submitName() !== null);

  return (
    <Screen header={<ScreenHeader title={t('start:name.editTitle')} />} contentStyle={styles.content}>
      {!isCompact && (
        <View style={styles.preview}>
          <Avatar name={fieldProps.value?.trim() || '?'} size={80} />
        </View>
      )}
      <TextField
        {...fieldProps}
        hint={isInCall ? t('profile.appliesToNextCall') : t('start:name.hint')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <Button label={t('common:save')} onPress={saveName} />
      <ConfirmSheet
        visible={blockedAction !== null}
        title={t('profile.discardTitle')}
        message={t('profile.discardMessage')}
        confirmLabel={t('profile.discard')}
        cancelLabel={t('profile.keepEditing')}
        destructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.lg },
  preview: { alignItems: 'center' },
});
