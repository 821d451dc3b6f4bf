import type { ComponentType } from 'react';

/** One screen per route name. A screen reads its parameters with `useRoute`. */
export type ScreenMap<RouteParams> = Record<keyof RouteParams, ComponentType>;
