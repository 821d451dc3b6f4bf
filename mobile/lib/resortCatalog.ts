import catalog from '../../server/internal/resort/catalog.json';

export type ResortId = 'niseko-united' | 'kiroro' | 'rusutsu' | 'niseko-moiwa';

export interface LocalizedName {
  en: string;
  ja: string;
}

export interface LiftStation {
  lat: number;
  lng: number;
  elevationM: number;
}

export interface CatalogLift {
  id: string;
  name: LocalizedName;
  type: 'gondola' | 'express' | 'chair';
  bottom: LiftStation;
  /** Null when the top station's position is not known. */
  top: LiftStation | null;
}

export interface ResortArea {
  id: string;
  name: LocalizedName;
  lifts: CatalogLift[];
}

export interface Resort {
  id: ResortId;
  name: LocalizedName;
  centerLat: number;
  centerLng: number;
  radiusKm: number;
  hasPowderMap: boolean;
  powderTrial: boolean;
  statusPageUrl: string;
  areas: ResortArea[];
}

/** The server embeds the same file, so both sides agree on ids, names and positions. */
export const RESORTS = catalog.resorts as readonly Resort[];

export const DEFAULT_RESORT_ID: ResortId = 'niseko-united';

export function getResort(resortId: ResortId): Resort {
  const resort = RESORTS.find(({ id }) => id === resortId);
  if (!resort) throw new Error(`resortId "${resortId}" is not in the catalog`);
  return resort;
}

export function listResortLifts(resort: Resort): CatalogLift[] {
  return resort.areas.flatMap((area) => area.lifts);
}

/** `language` is a BCP 47 tag; every language other than Japanese gets the English name. */
export function localizeName(name: LocalizedName, language: string): string {
  return language.startsWith('ja') ? name.ja : name.en;
}
