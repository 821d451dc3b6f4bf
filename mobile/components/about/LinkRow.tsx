import { Icon, type IconName, ListRow } from '@/components/ui';
import { useSystemActions } from '@/hooks/useSystemActions';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  url: string;
}

export function LinkRow({ icon, title, subtitle, url }: LinkRowProps) {
  const { openUrl } = useSystemActions();

  return (
    <ListRow
      role="link"
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openUrl(url)}
    />
  );
}
