import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/about/LinkRow';
import { ListRow, Screen, ScreenHeader, Section, Text } from '@/components/ui';
import { DATA_SOURCES, PROPRIETARY_SDKS } from '@/lib/credits';
import { spacing } from '@/theme';

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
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
          <LinkRow key={id} title={t(`about.sources.${id}.name`)} subtitle={t(`about.sources.${id}.use`)} url={url} />
        ))}
      </Section>
      <Section title={t('about.software')}>
        <ListRow
          title={t('about.licenses.name')}
          subtitle={t('about.licenses.use')}
          onPress={() => navigation.navigate('Licenses')}
        />
        {PROPRIETARY_SDKS.map(({ id, url }) => (
          <LinkRow key={id} title={t(`about.sdks.${id}.name`)} subtitle={t(`about.sdks.${id}.use`)} url={url} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  mark: { width: 96, height: 96 },
});
