import type { ComponentType } from 'react';

import type { Coordinate } from '@/lib/geometry';
import type { MapRendererProps } from '@/lib/map/scene';
import type { TileIndex } from '@/lib/map/tiles';

import type { PermissionStatus } from './system';

export interface LocationFix extends Coordinate {
  accuracyM: number;
  /** Unix time of the measurement. */
  atMs: number;
}

export interface LocationPermissions {
  foreground: PermissionStatus;
  /** The system's "Always" option. */
  background: PermissionStatus;
}

/** `low` uses cell towers and Wi-Fi, not GPS. */
export type LocationAccuracy = 'high' | 'low';

export interface LocationUpdateOptions {
  /** A hint: iOS delivers every fix that it computes. */
  intervalMs: number;
  accuracy: LocationAccuracy;
  /** Android shows it for as long as the updates run. */
  notification: { title: string; body: string };
}

export interface LocationProvider {
  getPermissions(): Promise<LocationPermissions>;
  requestPermission(scope: keyof LocationPermissions): Promise<void>;
  /** False while location is switched off for the whole phone. */
  isEnabled(): Promise<boolean>;
  /** A recent or new coarse fix. Shows no prompt. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Starts the one location task or replaces its options. The task outlives the process. */
  startUpdates(options: LocationUpdateOptions): Promise<void>;
  stopUpdates(): Promise<void>;
  /**
   * Fixes that arrive before this call, as on a background launch, wait for it.
   * The system keeps the process awake until the promise of `handler` settles.
   */
  setFixHandler(handler: (fix: LocationFix) => Promise<void>): void;
}

export interface LocationServices {
  locationProvider: LocationProvider;
  mapTiles: TileIndex;
  /** Null when the build has no map API key; the grid map is used instead. */
  NativeMap: ComponentType<MapRendererProps> | null;
}
