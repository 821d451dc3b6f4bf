import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, Screen, ScreenHeader, Section, Text } from '@/components/ui';
import { useSystemActions } from '@/hooks/useSystemActions';
import { buildLicenseUrl, BUNDLED_COMPONENTS, DATA_SOURCES, LIBRARIES_BY_LICENSE } from '@/lib/credits';
import { spacing } from '@/theme';

function CreditRow({ title, subtitle, url }: { title: string; subtitle: string; url: string }) {
  const { openUrl } = useSystemActions();

  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openUrl(url)}
    />
  );
}

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.identity}>
        <Image source={require('@/assets/splash-icon.png')} accessibilityLabel="Yamabiko" style={styles.mark} />
        <Text role="heading" variant="title" numeric>
          Yamabiko
        </Text>
        <Text color="textSecondary" align="center">
          {t('about.meaning')}
        </Text>
        {version && (
          <Text variant="caption" color="textSecondary">
            {t('about.version', { version })}
          </Text>
        )}
      </View>
      <Section title={t('about.dataSources')}>
        <Text color="textSecondary">{t('about.disclaimer')}</Text>
        {DATA_SOURCES.map(({ id, url }) => (
          <CreditRow key={id} title={t(`about.sources.${id}.name`)} subtitle={t(`about.sources.${id}.use`)} url={url} />
        ))}
      </Section>
      <Section title={t('about.licenses')}>
        {BUNDLED_COMPONENTS.map(({ id, name, url }) => (
          <CreditRow key={id} title={name} subtitle={t(`about.components.${id}`)} url={url} />
        ))}
        {Object.entries(LIBRARIES_BY_LICENSE).map(([license, names]) => (
          <CreditRow key={license} title={license} subtitle={names.join(', ')} url={buildLicenseUrl(license)} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  mark: { width: 96, height: 96 },
});
