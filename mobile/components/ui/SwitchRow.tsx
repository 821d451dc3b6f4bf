import { ListRow, type ListRowProps } from './ListRow';
import { SwitchTrack } from './Switch';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, because the platform's own is too small for a gloved thumb. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchTrack value={value} />}
      {...rowProps}
    />
  );
}
