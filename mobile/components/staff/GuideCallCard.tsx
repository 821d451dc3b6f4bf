import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useGuideRole, useHasOwnPhoto } from '@/hooks/useStaff';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

function ConsoleCard() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const customerCount = useCallState((state) => state.members.length - 1);
  const outOfContactCount = useCallState(
    (state) => state.members.filter(({ isSelf, connection }) => !isSelf && connection !== 'connected').length,
  );
  const hasWarning = outOfContactCount > 0;

  return (
    <Card tone={hasWarning ? 'warning' : 'neutral'} style={{ paddingVertical: 0 }}>
      <ListRow
        icon={hasWarning ? 'cloud-offline' : 'people'}
        iconColor={hasWarning ? 'warning' : 'primary'}
        title={t('console.title')}
        subtitle={
          hasWarning
            ? t('console.outOfContactCount', { count: outOfContactCount })
            : t('console.customerCount', { count: customerCount })
        }
        maxScale={1.4}
        divider={false}
        style={{ paddingVertical: spacing.sm }}
        onPress={() => navigation.navigate('GuideConsole')}
      />
    </Card>
  );
}

function CustomerCard() {
  const { t } = useTranslation('staff');
  const { facePhoto } = useRuntime().staff;
  const company = useCallState((state) => state.room?.guideCompany?.name);
  const hasPhoto = useHasOwnPhoto();

  return (
    <Card style={{ paddingVertical: 0 }}>
      <ListRow
        icon={hasPhoto ? 'checkmark-circle' : 'camera'}
        iconColor={hasPhoto ? 'success' : 'primary'}
        title={t('photo.guidedBy', { company })}
        subtitle={t(hasPhoto ? 'photo.shared' : 'photo.notShared')}
        maxScale={1.4}
        divider={false}
        style={{ paddingVertical: spacing.sm }}
        onPress={() => facePhoto.prompt.setState({ answeredRoomId: null })}
      />
    </Card>
  );
}

export function GuideCallCard() {
  const role = useGuideRole();
  if (role === null) return null;
  return role === 'guide' ? <ConsoleCard /> : <CustomerCard />;
}
