import { createEmitter } from '@/lib/emitter';
import type { AudioDevice, AudioRoute } from '@/services/audio';

export type AudioSessionEvents = Pick<AudioDevice, 'getRoute' | 'subscribeToRoute' | 'subscribeToInterruptions'>;

/** A platform's permission to play and record, and the route that it chose. */
export interface AudioSession extends AudioSessionEvents {
  /** Resolves once the route is known. Rejects when another app, such as the phone app, holds the audio. */
  activate(options: { isCaptureEnabled: boolean }): Promise<void>;
  deactivate(): Promise<void>;
}

/** Holds the current route and reports changes only: both platforms repeat an unchanged route. */
export function createRouteState() {
  const emitter = createEmitter<[AudioRoute]>();
  let route: AudioRoute = { kind: 'speaker' };
  return {
    getRoute: () => route,
    subscribeToRoute: emitter.subscribe,
    setRoute(nextRoute: AudioRoute) {
      if (nextRoute.kind === route.kind && nextRoute.name === route.name) return;
      route = nextRoute;
      emitter.emit(route);
    },
  };
}
