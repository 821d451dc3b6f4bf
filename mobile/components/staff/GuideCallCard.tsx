import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallCard } from '@/components/call/CallCard';
import { useCallState } from '@/hooks/useCall';
import { useGuideRole, useHasOwnPhoto } from '@/hooks/useStaff';
import { useRuntime } from '@/runtime/RuntimeContext';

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
    return <CallCard tone="warning" icon="cloud-offline" subtitle={subtitle} {...cardProps} />;
  }
  return (
    <CallCard
      tone="primary"
      icon="people"
      subtitle={t('console.customerCount', { count: customerCount })}
      {...cardProps}
    />
  );
}

function CustomerCard() {
  const { t } = useTranslation('staff');
  const { facePhoto } = useRuntime().staff;
  const company = useCallState((state) => state.room?.guideCompany?.name ?? '');
  const hasPhoto = useHasOwnPhoto();

  return (
    <CallCard
      icon={hasPhoto ? 'checkmark-circle' : 'camera'}
      tone={hasPhoto ? 'success' : 'primary'}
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
