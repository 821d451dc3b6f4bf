import { registerApp } from '@/registerApp';

import { measureToneDurationMs } from '../fakes/testVoice';
import { createBrowserCore } from './core';
import { createBrowserCamera } from './features/camera';
import { createBrowserDirect } from './features/direct';
import { createBrowserLocation } from './features/location';
import { createBrowserPlans } from './features/plans';
import { createBrowserPocket } from './features/pocket';
import { createBrowserStaff } from './features/staff';
import { FontScaleProvider } from './fontScale';
import { fillPanel } from './panel';
import { readSetup } from './setup';

/** Starts the app on the browser stand-ins and returns the handles that Playwright drives. */
export async function startApp() {
  const core = await createBrowserCore(readSetup());
  const pocket = createBrowserPocket(core.services);
  const plans = createBrowserPlans(core.services);
  const location = createBrowserLocation(core.services);
  const camera = createBrowserCamera(core.services);
  const staff = createBrowserStaff(core.services);
  const direct = createBrowserDirect(core.services);

  fillPanel({
    Phone: core.panelItems,
    Pocket: pocket.panelItems,
    Plans: plans.panelItems,
    Location: location.panelItems,
    Camera: camera.panelItems,
    Staff: staff.panelItems,
    Direct: direct.panelItems,
  });

  const runtime = await registerApp(
    {
      ...core.services,
      ...pocket.services,
      ...plans.services,
      ...location.services,
      ...camera.services,
      ...staff.services,
      ...direct.services,
    },
    FontScaleProvider,
  );

  return {
    runtime,
    ...core.services,
    ...core.controls,
    measurePlayedToneMs: (frequencyHz: number) => measureToneDurationMs(core.services.audio.getPlayback(), frequencyHz),
    pocket: pocket.controls,
    plans: plans.controls,
    location: location.controls,
    camera: camera.controls,
    staff: staff.controls,
    direct: direct.controls,
  };
}

declare global {
  interface Window {
    yamabiko: Awaited<ReturnType<typeof startApp>>;
  }
}
