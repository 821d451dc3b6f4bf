import mapTiles from '@/assets/mapTiles/index.json';
import type { Coordinate } from '@/lib/geometry';
import { listResortLifts, RESORTS } from '@/lib/resortCatalog';
import type { LocationPermissions, LocationServices } from '@/services/location';
import type { PermissionStatus } from '@/services/system';

import { FakeLocationProvider } from '../../fakes/location';
import type { BrowserCore, BrowserFeature } from '../feature';

const PERMISSIONS_KEY = 'dev.locationPermissions';
const LAP_DURATION_MS = 8 * 60_000;
const MOVE_INTERVAL_MS = 1000;
const FIXED_POSITIONS: Record<string, Coordinate | null> = {
  Hakuba: { lat: 36.7005, lng: 137.8245 },
  Tokyo: { lat: 35.6812, lng: 139.7671 },
  'No position': null,
};

/** Rides from `bottom` to `top` in the first half of a lap and skis a winding line back in the second. */
function getLapPosition(bottom: Coordinate, top: Coordinate, lapFraction: number): Coordinate {
  const height = 1 - Math.abs(1 - 2 * lapFraction);
  const sideOffset = lapFraction < 0.5 ? 0 : Math.sin(height * Math.PI) * (0.12 + 0.03 * Math.sin(height * 20));
  const deltaLat = top.lat - bottom.lat;
  const deltaLng = top.lng - bottom.lng;
  return {
    lat: bottom.lat + height * deltaLat + sideOffset * deltaLng,
    lng: bottom.lng + height * deltaLng - sideOffset * deltaLat,
  };
}

export function createBrowserLocation({ clock, appState }: BrowserCore) {
  const provider = new FakeLocationProvider(clock);
  let stopMoving = () => {};

  // A phone keeps its permissions across a relaunch.
  Object.assign(provider.permissions, JSON.parse(sessionStorage.getItem(PERMISSIONS_KEY) ?? '{}'));
  window.addEventListener('pagehide', () => {
    sessionStorage.setItem(PERMISSIONS_KEY, JSON.stringify(provider.permissions));
  });

  function setPosition(position: Coordinate | null, accuracyM = 8): void {
    stopMoving();
    Object.assign(provider, { position, accuracyM });
  }

  /** Each tab laps a random lift, so that several tabs show up as separate pins. */
  function selectLocation(name: string): void {
    const resort = RESORTS.find((candidate) => candidate.name.en === name);
    if (!resort) return setPosition(FIXED_POSITIONS[name] ?? null);
    const lifts = listResortLifts(resort).filter((lift) => lift.top);
    const { bottom, top } = lifts[Math.floor(Math.random() * Math.min(3, lifts.length))];
    const startTimeMs = clock.getMonotonicTimeMs() - Math.random() * LAP_DURATION_MS;
    const updatePosition = () => {
      const lapFraction = ((clock.getMonotonicTimeMs() - startTimeMs) / LAP_DURATION_MS) % 1;
      provider.position = getLapPosition(bottom, top ?? bottom, lapFraction);
    };
    stopMoving();
    updatePosition();
    stopMoving = clock.startInterval(updatePosition, MOVE_INTERVAL_MS);
  }

  /** The app reads permissions again when it returns from the system settings. */
  function changeSystemSettings(applyChange: () => void): void {
    applyChange();
    appState.setForeground(appState.isForeground());
  }

  const controls = {
    setPosition,
    emitFix: provider.emitFix.bind(provider),
    getUpdateOptions: () => provider.updateOptions,
    setPermissions: (permissions: Partial<LocationPermissions>) =>
      changeSystemSettings(() => Object.assign(provider.permissions, permissions)),
    setSwitchedOn: (isSwitchedOn: boolean) => changeSystemSettings(() => Object.assign(provider, { isSwitchedOn })),
    setPromptAnswer: (promptAnswer: PermissionStatus) => void Object.assign(provider, { promptAnswer }),
  };

  const locationNames = [...RESORTS.map((resort) => resort.name.en), ...Object.keys(FIXED_POSITIONS)];
  selectLocation(locationNames[0]);

  return {
    services: { locationProvider: provider, mapTiles, NativeMap: null },
    controls,
    panelItems: [
      { kind: 'select', label: 'Location', options: locationNames, onChange: selectLocation },
      {
        kind: 'select',
        label: 'Location permission',
        options: ['undetermined', 'granted', 'blocked'],
        onChange: (status) => controls.setPermissions({ foreground: status as PermissionStatus }),
      },
    ],
  } satisfies BrowserFeature<LocationServices>;
}
