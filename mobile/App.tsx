import { QueryClientProvider } from '@tanstack/react-query';
import { use } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { RuntimeContext } from '@/runtime/RuntimeContext';
import type { Runtime } from '@/runtime/types';

export function App({ runtimePromise }: { runtimePromise: Promise<Runtime> }) {
  const runtime = use(runtimePromise);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={runtime.i18n}>
          <Text>Yamabiko</Text>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
