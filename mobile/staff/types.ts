import type { components } from '@/lib/api/schema.gen';
import type { ResortId } from '@/lib/resortCatalog';

type Schemas = components['schemas'];

export type Broadcast = Schemas['Broadcast'];
export type GuideAccount = Schemas['GuideAccount'];
export type Venue = Schemas['Venue'] & { resortId: ResortId };
export type McSession = Schemas['McSession'] & { venue: Venue };
