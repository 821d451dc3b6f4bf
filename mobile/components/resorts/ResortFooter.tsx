import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow, Text } from '@/components/ui';
import { useSystemActions } from '@/hooks/useSystemActions';
import type { Resort } from '@/lib/resortCatalog';
import { spacing } from '@/theme';

/** Safety information is linked to, never summarised. */
const NISEKO_AVALANCHE_URL = 'https://niseko.nadare.info/';

function LinkRow({ title, url }: { title: string; url: string }) {
  const { openUrl } = useSystemActions();
  const icon = <Icon name="open-outline" size={18} color="primary" />;
  return <ListRow role="link" title={title} trailing={icon} maxScale={1.6} onPress={() => openUrl(url)} />;
}

export function ResortFooter({ resort }: { resort: Resort }) {
  const { t } = useTranslation('resorts');

  return (
    <View>
      <LinkRow title={t('footer.statusPage')} url={resort.statusPageUrl} />
      {resort.id.startsWith('niseko-') && <LinkRow title={t('footer.avalanche')} url={NISEKO_AVALANCHE_URL} />}
      <Text variant="caption" color="textSecondary" maxScale={1.6} style={styles.note}>
        {t('footer.disclaimer')}
      </Text>
      <Text variant="footnote" color="textSecondary" maxScale={1.6} style={styles.note}>
        {t('footer.credit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.md },
});
