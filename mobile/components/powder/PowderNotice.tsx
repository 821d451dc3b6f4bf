import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Banner, type IconName, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import type { PowderView } from '@/hooks/usePowderView';
import { colors, radii, spacing, type Tone } from '@/theme';

interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Left out where the map is short. */
  message?: string;
}

function getNotice(view: PowderView, t: TFunction<'powder'>): Notice | null {
  const { failure, observedTime: time } = view;
  const count = view.estimate?.missingHourCount ?? 0;
  const warning = { icon: 'time-outline', tone: 'warning' } as const;

  if (view.isLoading) return { icon: 'snow-outline', tone: 'primary', title: t('loading') };
  if (!view.layer) return null;
  if (failure) {
    const title = t(`saved.${failure}`);
    return { ...warning, icon: 'cloud-offline-outline', title, message: t('saved.message', { time }) };
  }
  if (view.isStale) return { ...warning, title: t('stale.title'), message: t('stale.message', { time }) };
  if (count > 0) return { ...warning, title: t('missing.title', { count }), message: t('missing.message') };
  return null;
}

/** Says that the map is loading, or why it may be out of date or incomplete. */
export function PowderNotice({ view }: { view: PowderView }) {
  const { t } = useTranslation('powder');
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const notice = getNotice(view, t);

  if (!notice) return null;
  if (!notice.message || isCompact || isLargeText) {
    return (
      <View role="status" style={[styles.opaqueBackground, styles.badge]}>
        <Badge icon={notice.icon} tone={notice.tone} label={notice.title} />
      </View>
    );
  }
  return (
    <View style={styles.opaqueBackground}>
      <Banner {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  opaqueBackground: { marginHorizontal: spacing.screen, borderRadius: radii.card, backgroundColor: colors.background },
  badge: { maxWidth: '90%', alignSelf: 'center' },
});
