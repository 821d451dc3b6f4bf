import type { ComponentProps } from 'react';

import { Orb, OrbStage } from '@/components/ui';

const MIN_VISIBLE_SIZE = 44;
const MIN_LABELLED_SIZE = 96;
const MAX_SIZE = 168;

/** Fills the free height above a form. It disappears when the keyboard or the content leaves too little. */
export function StaffOrb({ label, ...orbProps }: Pick<ComponentProps<typeof Orb>, 'icon' | 'tone' | 'label'>) {
  return (
    <OrbStage minSize={1} maxSize={MAX_SIZE}>
      {(size) =>
        size >= MIN_VISIBLE_SIZE && (
          <Orb
            size={size}
            ringCount={size < MAX_SIZE ? 1 : 2}
            label={size < MIN_LABELLED_SIZE ? undefined : label}
            {...orbProps}
          />
        )
      }
    </OrbStage>
  );
}
