import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useGuideRole } from '@/hooks/useStaff';
import { spacing } from '@/theme';

import { CustomerCallCard } from './CustomerCallCard';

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
        divider={false}
        style={{ paddingVertical: spacing.sm }}
        onPress={() => navigation.navigate('GuideConsole')}
      />
    </Card>
  );
}

export function GuideCallCard() {
  const role = useGuideRole();
  if (role === null) return null;
  return role === 'guide' ? <ConsoleCard /> : <CustomerCallCard />;
}
