import { DirectController } from '@/stores/DirectController';
import { createDirectStores, type DirectStores } from '@/stores/directState';

import type { RuntimeWith } from './types';

export interface DirectRuntime extends DirectStores {
  controller: DirectController;
}

export async function createDirectRuntime({ services, call }: RuntimeWith<'call'>): Promise<DirectRuntime> {
  const stores = await createDirectStores(services);
  return { ...stores, controller: new DirectController(services, call, stores) };
}
