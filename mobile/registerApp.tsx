import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { App } from '@/App';
import { createRuntime } from '@/runtime/createRuntime';
import type { Runtime } from '@/runtime/types';
import type { Services } from '@/services';

/** The runtime starts here and not in a component, because a background launch mounts none. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): Promise<Runtime> {
  const runtimePromise = createRuntime(services);
  registerRootComponent(() => (
    <Wrapper>
      <App runtimePromise={runtimePromise} />
    </Wrapper>
  ));
  return runtimePromise;
}
