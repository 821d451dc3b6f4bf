import type { components } from '@/lib/api/schema.gen';
import { getResort, listResortLifts, type ResortId, RESORTS } from '@/lib/resortCatalog';
import type { Lift, ResortStatus } from '@/resorts/resortQuery';

import type { FakeServices } from './services';

/** The bottom station of Ace Gondola, in Niseko United. */
export const HIRAFU_BASE = { lat: 42.86145, lng: 140.69777 };
export const KIRORO_BASE = { lat: 43.06754, lng: 140.9907 };
/** 20 km south of the edge of Rusutsu, the southernmost resort. */
export const OUTSIDE_EVERY_RESORT = { lat: 42.51, lng: 140.9152 };

function createResortStatus(resortId: ResortId, updatedAt: string): ResortStatus {
  const resort = getResort(resortId);
  const report = {
    resortId,
    source: { name: resort.areas[0].name.en, nameJa: resort.areas[0].name.ja, isStation: false },
    snowCm: 28,
    depthCm: 310,
    baseDepthCm: null,
    tempC: -9.2,
    baseTempC: null,
    windMps: null,
    conditions: 'snow',
    snowQuality: 'powder',
    notices: [],
    updatedAt,
    stale: false,
  };
  const lifts = listResortLifts(resort).map(({ id, name }): Lift => ({
    id,
    resortId,
    name: name.en,
    status: 'open',
    waitMin: null,
    updatedAt,
    stale: false,
  }));
  const { id, centerLat, centerLng, radiusKm, powderTrial } = resort;
  const catalogFields = { id, name: resort.name.en, centerLat, centerLng, radiusKm, powderTrial };
  return { ...catalogFields, lifts, report, sourceReports: [report], notices: [], updatedAt };
}

/** Answers the resort routes for any number of phones. Every lift starts open. */
export class FakeResortServer {
  readonly pings: components['schemas']['WaitPing'][] = [];
  readonly statuses: Record<ResortId, ResortStatus>;

  constructor(private readonly updatedAt = '2027-01-15T00:42:00Z') {
    const entries = RESORTS.map(({ id }) => [id, createResortStatus(id, updatedAt)]);
    this.statuses = Object.fromEntries(entries) as Record<ResortId, ResortStatus>;
  }

  connectPhone({ network }: FakeServices): void {
    for (const { id } of RESORTS) network.handleRoute(`GET /resorts/${id}`, () => Response.json(this.statuses[id]));
    network.handleRoute('POST /wait', async (request) => {
      this.pings.push(await request.json());
      return new Response(null, { status: 202, headers: { 'Content-Length': '0' } });
    });
  }

  updateLift(liftId: string, change: Partial<Lift>): void {
    const lift = Object.values(this.statuses)
      .flatMap(({ lifts }) => lifts)
      .find(({ id }) => id === liftId);
    if (!lift) throw new Error(`liftId "${liftId}" is not in the catalog`);
    Object.assign(lift, change);
  }

  setNotices(resortId: ResortId, texts: string[]): void {
    this.statuses[resortId].notices = texts.map((text) => ({ id: text, text, firstSeenAt: this.updatedAt }));
  }
}
