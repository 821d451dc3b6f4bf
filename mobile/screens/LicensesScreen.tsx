import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { ListRow, Screen, ScreenHeader, Section, Text, useBottomInset } from '@/components/ui';
import { LICENSE_GROUPS, LICENSE_NOTICES } from '@/lib/licenses';
import { spacing } from '@/theme';

const SECTIONS = LICENSE_GROUPS.map((group) => ({ key: group, data: LICENSE_NOTICES[group] }));
/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 16;

export function LicensesScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const bottomInset = useBottomInset();

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('licenses.title')} />} contentStyle={styles.screen}>
      <SectionList
        sections={SECTIONS}
        keyExtractor={({ name }) => name}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        indicatorStyle="white"
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
        ListHeaderComponent={<Text color="textSecondary">{t('licenses.introduction')}</Text>}
        renderSectionHeader={({ section }) => (
          <Section title={t(`licenses.groups.${section.key}`)} style={styles.group} />
        )}
        renderItem={({ item, index, section }) => (
          <ListRow
            title={item.name}
            subtitle={item.spdxId}
            onPress={() => navigation.navigate('License', { group: section.key, index })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: 0, paddingBottom: 0 },
  list: { paddingHorizontal: spacing.screen },
  group: { marginTop: spacing.xl },
});
