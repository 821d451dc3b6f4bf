import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  ListRow,
  Orb,
  OrbStage,
  Text,
  useIsCompactHeight,
  useIsLargeText,
  type IconName,
} from '@/components/ui';
import { useExternalButton } from '@/hooks/useExternalButton';
import { spacing } from '@/theme';

import { StepHeading } from './StepHeading';

interface KindCardProps {
  kind: 'smart' | 'remote';
  icon: IconName;
  onPress(): void;
}

function KindCard({ kind, icon, onPress }: KindCardProps) {
  const { t } = useTranslation('pocket');
  const noteColor = kind === 'smart' ? 'success' : 'textSecondary';

  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        icon={icon}
        title={t(`intro.${kind}Title`)}
        subtitle={t(`intro.${kind}Message`)}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        divider={false}
        maxScale={1.6}
      />
      <View style={styles.note}>
        <Icon name={kind === 'smart' ? 'lock-closed' : 'information-circle'} size={16} color={noteColor} />
        <Text variant="caption" weight="semibold" color={noteColor} maxScale={1.6} style={styles.noteText}>
          {t(`intro.${kind}Lock`)}
        </Text>
      </View>
    </Card>
  );
}

export function ButtonKindChoice() {
  const { t } = useTranslation('pocket');
  const { startScan, startTeaching } = useExternalButton();
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();

  return (
    <>
      {!isCompactHeight && !isLargeText && (
        <OrbStage minSize={96} maxSize={132}>
          {(size) => <Orb size={size} icon="radio-button-on" />}
        </OrbStage>
      )}
      <StepHeading title={t('intro.title')} message={t('intro.message')} />
      <KindCard kind="smart" icon="bluetooth" onPress={() => void startScan()} />
      <KindCard kind="remote" icon="play-skip-forward-outline" onPress={startTeaching} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingLeft: spacing.xxs },
  noteText: { flex: 1 },
});
