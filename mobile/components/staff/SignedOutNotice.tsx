import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

/** A guide who has signed out still hosts the call, but gets no photos. */
export function SignedOutNotice() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const isSignedIn = useStore(useRuntime().staff.guide.store, (state) => state.session !== null);

  if (isSignedIn) return null;
  const action = { label: t('signIn.submit'), onPress: () => navigation.navigate('GuideMode') };
  return <Banner icon="lock-closed" title={t('console.photosHidden')} action={action} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
