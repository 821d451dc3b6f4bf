import type { Coordinate } from '@/lib/geometry';
import type { Unsubscribe } from '@/lib/emitter';
import type {
  LocationFix,
  LocationPermissions,
  LocationProvider,
  LocationServices,
  LocationUpdateOptions,
} from '@/services/location';
import type { Clock, PermissionStatus } from '@/services/system';

import type { FakeCoreServices } from './core';

/** While updates run, it reports `position` once a second, as iOS does. */
const FIX_INTERVAL_MS = 1000;

export class FakeLocationProvider implements LocationProvider {
  permissions: LocationPermissions = { foreground: 'undetermined', background: 'undetermined' };
  /** What the user answers at the next system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  isSwitchedOn = true;
  /** Null models a phone that cannot find its position. */
  position: Coordinate | null = null;
  accuracyM = 8;
  /** Null while the task is stopped. */
  updateOptions: LocationUpdateOptions | null = null;
  private fixHandler?: (fix: LocationFix) => Promise<void>;
  private stopInterval?: Unsubscribe;

  constructor(
    private readonly clock: Clock,
    private readonly startInterval = clock.startInterval,
  ) {}

  getPermissions = async () => ({ ...this.permissions });
  isEnabled = async () => this.isSwitchedOn;
  getCurrentFix = async () => this.measureFix();

  requestPermission = async (scope: keyof LocationPermissions) => {
    if (this.permissions[scope] === 'undetermined' || this.permissions[scope] === 'denied') {
      this.permissions[scope] = this.promptAnswer;
    }
  };

  startUpdates = async (options: LocationUpdateOptions) => {
    this.updateOptions = options;
    this.stopInterval ??= this.startInterval(() => {
      const fix = this.measureFix();
      if (fix) void this.emitFix(fix);
    }, FIX_INTERVAL_MS);
  };

  stopUpdates = async () => {
    this.updateOptions = null;
    this.stopInterval?.();
    this.stopInterval = undefined;
  };

  setFixHandler = (handler: (fix: LocationFix) => Promise<void>) => {
    this.fixHandler = handler;
  };

  /** Delivers `fix` as the task would. Does nothing while the task is stopped. */
  async emitFix(fix: LocationFix): Promise<void> {
    if (this.updateOptions) await this.fixHandler?.(fix);
  }

  private measureFix(): LocationFix | null {
    if (!this.position || !this.isSwitchedOn) return null;
    const { lat, lng } = this.position;
    return { lat, lng, accuracyM: this.accuracyM, atMs: this.clock.getWallTimeMs() };
  }
}

export function createFakeLocationServices({ clock }: FakeCoreServices) {
  const mapServices: Omit<LocationServices, 'locationProvider'> = { mapTiles: {}, NativeMap: null };
  return { ...mapServices, locationProvider: new FakeLocationProvider(clock, clock.startHardwareInterval) };
}
