import type { TFunction } from 'i18next';

import type { CallError } from '@/call/types';

/** The room size of the largest plan that a host can buy. */
const LARGEST_PLAN_MEMBER_COUNT = 5;

/** Says what went wrong and what to do about it. */
export function describeCallError({ reason, maxMembers = 0 }: CallError, t: TFunction<'start'>) {
  const canHostUpgrade = reason === 'room_full' && maxMembers < LARGEST_PLAN_MEMBER_COUNT;

  return {
    message: t(`errors.${reason}.message`),
    hint: canHostUpgrade
      ? t('errors.room_full.upgradeHint', { planMemberCount: LARGEST_PLAN_MEMBER_COUNT })
      : t(`errors.${reason}.hint`),
  };
}
