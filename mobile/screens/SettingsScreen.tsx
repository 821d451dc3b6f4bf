import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraSettingsRows } from '@/components/camera/CameraSettingsRows';
import { DeleteMyDataRow } from '@/components/map/DeleteMyDataRow';
import { LocationSettingsRow } from '@/components/map/LocationSettingsRow';
import { PlansSettingsRow } from '@/components/plans/PlansSettingsRow';
import { ExternalButtonRow } from '@/components/pocket/ExternalButtonRow';
import { ResortSettingsRows } from '@/components/resorts/ResortSettingsRows';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { StaffSettingsRow } from '@/components/staff/StaffSettingsRow';
import { ListRow, Screen, Section, Text } from '@/components/ui';
import { spacing } from '@/theme';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <Screen>
      <Text role="heading" variant="title" style={styles.title}>
        {t('title')}
      </Text>
      <ProfileCard />
      <PlansSettingsRow />
      <Section title={t('sections.location')}>
        <ResortSettingsRows />
        <LocationSettingsRow />
      </Section>
      <Section title={t('sections.calls')}>
        <ExternalButtonRow />
        <CameraSettingsRows />
      </Section>
      <Section title={t('sections.more')}>
        <LanguageRow />
        <StaffSettingsRow />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <DeleteMyDataRow />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.xs },
});
