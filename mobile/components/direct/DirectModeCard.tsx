import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCallLayout } from '@/components/call/useCallLayout';
import { Card, Icon, SpringPressable, Switch, Text, useIsLargeText, useToast } from '@/components/ui';
import { type DirectModeView, useDirectMode } from '@/hooks/useDirectMode';
import { getToneColorName, spacing, touchTargets } from '@/theme';

import { summarizeDirectMode } from './summarizeDirectMode';

/** Announces that a fourth member has turned Direct Mode off, which is easy to miss on the card. */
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
  const { isDense, maxTextScale } = useCallLayout();
  const isLargeText = useIsLargeText();
  useTurnedOffToast(view);

  return (
    <Card tone={tone === 'warning' ? tone : 'neutral'} style={[styles.card, isDense && styles.denseCard]}>
      <SpringPressable
        pressedScale={0.985}
        style={[styles.summary, isDense && styles.denseSummary]}
        onPress={() => view.setSheetVisible(true)}
      >
        {!isLargeText && <Icon name="wifi" size={isDense ? 18 : 22} color={getToneColorName(tone)} />}
        <View style={styles.text}>
          <Text variant={isDense ? 'caption' : 'body'} weight="semibold" maxScale={maxTextScale}>
            {t('title')}
          </Text>
          <Text
            variant={isDense ? 'footnote' : 'caption'}
            color="textSecondary"
            maxScale={maxTextScale}
            numberOfLines={1}
          >
            {isDense && status === 'off' ? t('shortOffStatus') : t(`status.${status}`, { name })}
          </Text>
        </View>
      </SpringPressable>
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
  denseCard: { paddingHorizontal: spacing.md },
  summary: {
    flex: 1,
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  denseSummary: { gap: spacing.sm, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
