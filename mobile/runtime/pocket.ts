import { createExternalButton, type ExternalButtonController } from '@/pocket/externalButton';
import { startInterruptionHandling } from '@/pocket/interruptions';
import { startLiveStatus } from '@/pocket/liveStatus';

import type { RuntimeWith } from './types';

export interface PocketRuntime {
  externalButton: ExternalButtonController;
}

export async function createPocketRuntime(runtime: RuntimeWith<'call'>): Promise<PocketRuntime> {
  startLiveStatus(runtime);
  startInterruptionHandling(runtime);
  return { externalButton: await createExternalButton(runtime) };
}
