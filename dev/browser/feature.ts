import type { CoreServices } from '@/services';

import type { FakeAudioDevice } from '../fakes/FakeAudioDevice';
import type { FakeNetwork } from '../fakes/FakeNetwork';
import type { FakeAppState, FakePermissions } from '../fakes/system';

export interface BrowserCore extends CoreServices {
  audio: FakeAudioDevice;
  network: FakeNetwork;
  appState: FakeAppState;
  permissions: FakePermissions;
}

/** A control in the panel beside the app. */
export type PanelItem = { label: string } & (
  | { kind: 'button'; onPress(): void; onRelease?(): void }
  | { kind: 'checkbox'; isChecked: boolean; onChange(isChecked: boolean): void }
  | { kind: 'select'; options: readonly string[]; onChange(option: string): void }
  | { kind: 'output'; getText(): string }
);

export interface BrowserFeature<FeatureServices> {
  services: FeatureServices;
  /** Exposed to Playwright as `window.yamabiko.<feature>`. */
  controls: object;
  panelItems: PanelItem[];
}
