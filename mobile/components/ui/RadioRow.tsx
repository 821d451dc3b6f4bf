import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'icon' | 'leading'> {
  selected: boolean;
}

export function RadioRow({ selected, trailing = false, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      leading={
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? 'primary' : 'textSecondary'}
        />
      }
      trailing={trailing}
      {...rowProps}
    />
  );
}
