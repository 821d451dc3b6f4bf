import { type RouteProp, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/about/LinkRow';
import { Badge, Screen, ScreenHeader, Text, useBottomInset } from '@/components/ui';
import { LICENSE_NOTICES, type LicenseNotice } from '@/lib/licenses';
import type { RootRouteParams } from '@/navigation/routes';
import { spacing } from '@/theme';

function LicenseHeading({ notice: { name, spdxId, url } }: { notice: LicenseNotice }) {
  const { t } = useTranslation('settings');

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="headline" numeric>
        {name}
      </Text>
      <Badge label={spdxId} style={styles.badge} />
      {url && (
        <LinkRow icon="code-slash-outline" title={t('licenses.source')} subtitle={new URL(url).hostname} url={url} />
      )}
    </View>
  );
}

export function LicenseScreen() {
  const { t } = useTranslation('settings');
  const { group, index } = useRoute<RouteProp<RootRouteParams, 'License'>>().params;
  const bottomInset = useBottomInset();
  const notice = LICENSE_NOTICES[group][index];

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('licenses.textTitle')} />} contentStyle={styles.screen}>
      <FlatList
        data={notice.paragraphs}
        indicatorStyle="white"
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
        ListHeaderComponent={<LicenseHeading notice={notice} />}
        renderItem={({ item }) => (
          <Text color="textSecondary" numeric selectable accessibilityLanguage="en" style={styles.paragraph}>
            {item}
          </Text>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: 0, paddingBottom: 0 },
  list: { paddingHorizontal: spacing.screen },
  heading: { gap: spacing.sm, paddingTop: spacing.sm },
  badge: { alignSelf: 'flex-start' },
  paragraph: { paddingTop: spacing.lg },
});
