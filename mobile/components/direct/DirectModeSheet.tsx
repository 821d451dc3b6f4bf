import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEMBER_ROW_MAX_TEXT_SCALE } from '@/components/call/MemberRow';
import { Banner, Button, Card, Section, Sheet, SwitchRow, Text, useToast } from '@/components/ui';
import { useDirectMode } from '@/hooks/useDirectMode';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, spacing } from '@/theme';

import { DirectMemberRow } from './DirectMemberRow';

export function DirectModeSheet() {
  const { t } = useTranslation(['direct', 'common']);
  const { direct, services } = useRuntime();
  const { openSystemSettings } = useSystemActions();
  const showToast = useToast();
  const {
    isActive,
    unavailableReason,
    problem,
    otherMembers,
    hasPairings,
    isSheetVisible,
    setSheetVisible,
    changeSwitch,
  } = useDirectMode();
  useEffect(() => () => setSheetVisible(false), [setSheetVisible]);

  // iOS does not report a refused Local Network permission; the search just finds nobody.
  const hasLocalNetworkHint =
    services.platform === 'ios' &&
    !problem &&
    otherMembers.some(({ linkState }) => linkState === 'searching') &&
    !otherMembers.some(({ member }) => member.isDirect);

  function forgetPairings(): void {
    direct.controller.forgetPairings();
    showToast({ message: t('sheet.forgotten'), icon: 'checkmark' });
  }

  return (
    <Sheet visible={isSheetVisible} onClose={() => setSheetVisible(false)} title={t('title')}>
      {unavailableReason ? (
        <Banner icon="information-circle-outline" tone="neutral" title={t(`status.${unavailableReason}`)} />
      ) : (
        <Card style={styles.switchCard}>
          <SwitchRow
            title={t('switchLabel')}
            subtitle={t('sheet.requirement')}
            value={isActive}
            onValueChange={changeSwitch}
            divider={false}
            maxScale={MEMBER_ROW_MAX_TEXT_SCALE}
          />
        </Card>
      )}
      {problem && !unavailableReason && (
        <Banner
          icon="alert-circle-outline"
          title={t(`problem.${problem}.title`)}
          message={t(`problem.${problem}.message`)}
          action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
        />
      )}
      {!unavailableReason && (
        <Section title={t('sheet.members')}>
          {otherMembers.map((directMember) => (
            <DirectMemberRow key={directMember.member.participantId} {...directMember} />
          ))}
          {otherMembers.length === 0 && (
            <Text color="textSecondary" maxScale={MEMBER_ROW_MAX_TEXT_SCALE} style={styles.alone}>
              {t('status.alone')}
            </Text>
          )}
        </Section>
      )}
      <Text variant="caption" color="textSecondary" maxScale={MEMBER_ROW_MAX_TEXT_SCALE} style={styles.footnote}>
        {t(hasLocalNetworkHint ? 'problem.localNetwork' : 'sheet.explanation')}
      </Text>
      {hasPairings && !isActive && (
        <Button variant="plain" size="small" label={t('sheet.forget')} onPress={forgetPairings} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  switchCard: { paddingVertical: 0 },
  alone: { paddingVertical: spacing.sm },
  footnote: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
});
