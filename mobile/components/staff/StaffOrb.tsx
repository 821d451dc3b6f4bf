import type { ComponentProps } from 'react';

import { Orb, OrbStage } from '@/components/ui';

const MIN_VISIBLE_SIZE = 88;
const MAX_SIZE = 156;

/** Fills the free height above a form. It disappears when the keyboard or the content leaves too little. */
export function StaffOrb(orbProps: Pick<ComponentProps<typeof Orb>, 'icon' | 'tone' | 'label'>) {
  return (
    <OrbStage minSize={1} maxSize={MAX_SIZE}>
      {(size) => size >= MIN_VISIBLE_SIZE && <Orb size={size} {...orbProps} />}
    </OrbStage>
  );
}
