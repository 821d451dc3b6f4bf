import { Icon, ListRow } from '@/components/ui';
import { useSystemActions } from '@/hooks/useSystemActions';

export function LinkRow({ title, subtitle, url }: { title: string; subtitle: string; url: string }) {
  const { openUrl } = useSystemActions();

  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openUrl(url)}
    />
  );
}
