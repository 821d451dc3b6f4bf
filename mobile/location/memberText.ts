import type { TFunction } from 'i18next';

import { formatDistance } from '@/lib/formatDistance';
import { localizeName } from '@/lib/resortCatalog';

import { MAX_ROUTE_ACCURACY_M } from './callLocation';
import type { MemberLocation } from './memberLocations';

/** A member who shares every 10 s is never older than this. */
const CURRENT_AGE_S = 30;

/** `pinAge` is the short form: "4 min" for "4 min ago". */
export function formatAge(t: TFunction<'location'>, form: 'age' | 'pinAge', ageMs: number): string {
  const ageS = ageMs / 1000;
  if (ageS < CURRENT_AGE_S) return t(`${form}.now`);
  if (ageS < 60) return t(`${form}.seconds`, { value: Math.floor(ageS / 10) * 10 });
  if (ageS < 3600) return t(`${form}.minutes`, { value: Math.floor(ageS / 60) });
  return t(`${form}.hours`, { value: Math.floor(ageS / 3600) });
}

/** For example "Out of contact · 4 min ago · Near Ace Gondola". */
export function describeMemberLocation(
  t: TFunction<'location'>,
  language: string,
  { member, position }: MemberLocation,
): string {
  const parts: string[] = [];
  if (member.connection !== 'connected') parts.push(t(`member.${member.connection}`));
  parts.push(position ? formatAge(t, 'age', position.ageMs) : t('member.noLocation'));
  if (position && position.fix.accuracyM > MAX_ROUTE_ACCURACY_M) {
    parts.push(t('member.approximate', { distance: formatDistance(position.fix.accuracyM) }));
  } else if (position?.nearestLiftName) {
    parts.push(t('member.nearLift', { name: localizeName(position.nearestLiftName, language) }));
  }
  return parts.join(' · ');
}
