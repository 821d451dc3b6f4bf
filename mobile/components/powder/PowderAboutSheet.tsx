import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Sheet } from '@/components/ui';

const TOPICS = [
  { key: 'safety', icon: 'warning-outline' },
  { key: 'method', icon: 'snow-outline' },
  { key: 'tap', icon: 'locate-outline' },
  { key: 'trial', icon: 'flask-outline' },
  { key: 'sources', icon: 'library-outline' },
] as const;

export function PowderAboutSheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const { t } = useTranslation('powder');

  return (
    <Sheet visible={visible} onClose={onClose} title={t('about.title')}>
      <View>
        {TOPICS.map(({ key, icon }, index) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor={key === 'safety' ? 'warning' : 'primary'}
            title={t(`about.${key}.title`)}
            subtitle={t(`about.${key}.message`)}
            maxScale={1.6}
            divider={index < TOPICS.length - 1}
          />
        ))}
      </View>
    </Sheet>
  );
}
