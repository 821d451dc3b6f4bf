import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useGuideRole, useHasOwnPhoto } from '@/hooks/useStaff';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing, type Tone } from '@/theme';

interface RowCardProps extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'iconColor' | 'title' | 'subtitle'> {
  tone?: Tone;
  onPress(): void;
}

function RowCard({ tone, ...rowProps }: RowCardProps) {
  return (
    <Card tone={tone} style={styles.card}>
      <ListRow maxScale={1.25} divider={false} style={styles.row} {...rowProps} />
    </Card>
  );
}

function ConsoleCard() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const customerCount = useCallState((state) => state.members.length - 1);
  const outOfContactCount = useCallState(
    (state) => state.members.filter(({ isSelf, connection }) => !isSelf && connection !== 'connected').length,
  );
  const cardProps = { title: t('console.title'), onPress: () => navigation.navigate('GuideConsole') };

  if (outOfContactCount > 0) {
    const subtitle = t('console.outOfContactCount', { count: outOfContactCount });
    return <RowCard tone="warning" icon="cloud-offline" iconColor="warning" subtitle={subtitle} {...cardProps} />;
  }
  return <RowCard icon="people" subtitle={t('console.customerCount', { count: customerCount })} {...cardProps} />;
}

function CustomerCard() {
  const { t } = useTranslation('staff');
  const { facePhoto } = useRuntime().staff;
  const company = useCallState((state) => state.room?.guideCompany?.name);
  const hasPhoto = useHasOwnPhoto();

  return (
    <RowCard
      icon={hasPhoto ? 'checkmark-circle' : 'camera'}
      iconColor={hasPhoto ? 'success' : 'primary'}
      title={t(hasPhoto ? 'photo.shared' : 'photo.notShared')}
      subtitle={company}
      onPress={() => facePhoto.prompt.setState({ answeredRoomId: null })}
    />
  );
}

export function GuideCallCard() {
  const role = useGuideRole();
  if (role === null) return null;
  return role === 'guide' ? <ConsoleCard /> : <CustomerCard />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md },
  row: { gap: spacing.sm, paddingVertical: spacing.sm },
});
