import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/about/LinkRow';
import { ListRow, Screen, ScreenHeader, Section, Text } from '@/components/ui';
import { DATA_SOURCES, PROPRIETARY_SDKS } from '@/lib/credits';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { platform } = useRuntime().services;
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
        {DATA_SOURCES.map(({ id, icon, url }) => (
          <LinkRow
            key={id}
            icon={icon}
            title={t(`about.sources.${id}.name`)}
            subtitle={t(`about.sources.${id}.use`)}
            url={url}
          />
        ))}
        <Text variant="caption" color="textSecondary" style={styles.disclaimer}>
          {t('about.disclaimer')}
        </Text>
      </Section>
      <Section title={t('about.software')}>
        <ListRow
          icon="document-text-outline"
          title={t('about.licenses.name')}
          subtitle={t('about.licenses.use')}
          onPress={() => navigation.navigate('Licenses')}
        />
        {PROPRIETARY_SDKS[platform].map(({ id, icon, url }) => (
          <LinkRow
            key={id}
            icon={icon}
            title={t(`about.sdks.${id}.name`)}
            subtitle={t(`about.sdks.${id}.use`)}
            url={url}
          />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  disclaimer: { marginTop: spacing.md },
  mark: { width: 96, height: 96 },
});
