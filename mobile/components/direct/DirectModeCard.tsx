import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Switch, useIsCompactHeight, useToast } from '@/components/ui';
import { type DirectModeView, useDirectMode } from '@/hooks/useDirectMode';
import { getToneColorName, spacing, touchTargets } from '@/theme';

import { summarizeDirectMode } from './summarizeDirectMode';

const MAX_TEXT_SCALE = 1.4;

/** On a small phone the card can be scrolled out of view when a fourth member joins. */
function useTurnedOffToast({ isActive, unavailableReason }: DirectModeView): void {
  const { t } = useTranslation('direct');
  const showToast = useToast();
  const wasActiveRef = useRef(isActive);

  useEffect(() => {
    if (wasActiveRef.current && unavailableReason === 'tooManyMembers') {
      showToast({ message: t('turnedOff'), icon: 'wifi', tone: 'warning' });
    }
    wasActiveRef.current = isActive;
  }, [isActive, unavailableReason, showToast, t]);
}

export function DirectModeCard() {
  const { t } = useTranslation('direct');
  const view = useDirectMode();
  const { status, tone, name } = summarizeDirectMode(view);
  // On a short screen the talk button needs the height of the introductory subtitle.
  const isSubtitleHidden = useIsCompactHeight() && status === 'off';
  useTurnedOffToast(view);

  return (
    <Card tone={tone === 'warning' ? tone : 'neutral'} style={styles.card}>
      <View style={styles.summary}>
        <ListRow
          icon="wifi"
          iconColor={getToneColorName(tone)}
          title={t('title')}
          subtitle={isSubtitleHidden ? undefined : t(`status.${status}`, { name })}
          maxScale={MAX_TEXT_SCALE}
          trailing={false}
          divider={false}
          onPress={() => view.setSheetVisible(true)}
          style={styles.row}
        />
      </View>
      <Switch
        aria-label={t('switchLabel')}
        value={view.isActive}
        disabled={view.unavailableReason !== null}
        onValueChange={view.changeSwitch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 0 },
  summary: { flex: 1 },
  row: { minHeight: touchTargets.minimum, paddingVertical: spacing.sm },
});
