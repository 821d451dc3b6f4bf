import type { i18n as I18n } from 'i18next';

import { listResortLifts, localizeName, type Resort } from '@/lib/resortCatalog';

import type { KnownLiftStatus, ResortChanges } from './resortChanges';
import type { Lift, ResortReport, ResortStatus } from './resortQuery';

/** More lifts than this are counted instead of named. */
const MAX_NAMED_LIFT_COUNT = 4;
/** An announcement reads the start of a notice; its Listen button reads all of it. */
const MAX_ANNOUNCED_NOTICE_LENGTH = 200;
const ANNOUNCED_STATUSES: KnownLiftStatus[] = ['open', 'hold', 'closed'];

function getLiftName(resort: Resort, lift: Lift, language: string): string {
  const catalogLift = listResortLifts(resort).find(({ id }) => id === lift.id);
  return catalogLift ? localizeName(catalogLift.name, language) : lift.name;
}

/** Leaves out lifts of unknown status, which must not read as closed. Returns null when that leaves none. */
export function countOpenLifts(lifts: Lift[]): { openCount: number; liftCount: number } | null {
  const knownLifts = lifts.filter(({ status }) => status !== 'unknown');
  if (knownLifts.length === 0) return null;
  return { openCount: knownLifts.filter(({ status }) => status === 'open').length, liftCount: knownLifts.length };
}

export function areAllLiftsStale(lifts: Lift[]): boolean {
  return lifts.every(({ stale }) => stale);
}

export function describeSource({ source }: ResortReport, i18n: I18n): string {
  if (!source) return '';
  const name = localizeName({ en: source.name, ja: source.nameJa }, i18n.language);
  return source.isStation ? i18n.t('resorts:weather.station', { name }) : name;
}

/** Translates a term that the server recognised, and returns any other as the resort wrote it. */
export function translateTerm(term: string, i18n: I18n): string {
  const terms: Record<string, string> = i18n.t('resorts:terms', { returnObjects: true });
  return Object.hasOwn(terms, term) ? terms[term] : term;
}

function listLiftNames(resort: Resort, lifts: Lift[], i18n: I18n): string {
  if (lifts.length > MAX_NAMED_LIFT_COUNT) return i18n.t('resorts:speech.liftCount', { liftCount: lifts.length });
  return lifts.map((lift) => getLiftName(resort, lift, i18n.language)).join(i18n.t('resorts:speech.separator'));
}

function describeStatusGroup(resort: Resort, lifts: Lift[], status: KnownLiftStatus, i18n: I18n): string[] {
  const group = lifts.filter((lift) => lift.status === status);
  return group.length > 0 ? [i18n.t(`resorts:speech.${status}`, { lifts: listLiftNames(resort, group, i18n) })] : [];
}

function describeWaits(resort: Resort, lifts: Lift[], i18n: I18n): string[] {
  return lifts
    .flatMap((lift) => (lift.waitMin ? [{ name: getLiftName(resort, lift, i18n.language), count: lift.waitMin }] : []))
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_NAMED_LIFT_COUNT)
    .map((wait) => i18n.t('resorts:speech.wait', wait));
}

/** Returns one text for all lift changes, then one for each new notice. */
export function describeChanges(resort: Resort, changes: ResortChanges, i18n: I18n): string[] {
  const liftSentences = [
    ...ANNOUNCED_STATUSES.flatMap((status) => describeStatusGroup(resort, changes.changedLifts, status, i18n)),
    ...describeWaits(resort, changes.longWaitLifts, i18n),
  ];
  const noticeTexts = changes.newNotices.map(
    ({ text }) => `${i18n.t('resorts:speech.notice')}\n${[...text].slice(0, MAX_ANNOUNCED_NOTICE_LENGTH).join('')}`,
  );
  return liftSentences.length > 0 ? [liftSentences.join(' '), ...noticeTexts] : noticeTexts;
}

/** The text of the summary's Listen button. Missing figures are left out. */
export function describeResort(resort: Resort, { report, lifts }: ResortStatus, i18n: I18n): string {
  const { snowCm, tempC } = report;
  const counts = countOpenLifts(lifts);
  const temperatureKey = Math.round(tempC ?? 0) < 0 ? 'temperatureBelowZero' : 'temperature';
  return [
    i18n.t('resorts:speech.resort', { name: localizeName(resort.name, i18n.language) }),
    report.source?.isStation && i18n.t('resorts:speech.source', { name: describeSource(report, i18n) }),
    snowCm !== null && i18n.t('resorts:speech.newSnow', { count: Math.round(snowCm) }),
    tempC !== null && i18n.t(`resorts:speech.${temperatureKey}`, { count: Math.abs(Math.round(tempC)) }),
    counts ? i18n.t('resorts:speech.openCount', counts) : i18n.t('resorts:speech.noStatus'),
    ...describeStatusGroup(resort, lifts, 'hold', i18n),
    ...describeWaits(resort, lifts, i18n),
    (report.stale || lifts.some(({ stale }) => stale)) && i18n.t('resorts:speech.stale'),
  ]
    .filter(Boolean)
    .join(' ');
}
