import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallError } from '@/call/types';
import { describeCallError } from '@/components/room/describeCallError';
import { Banner, Button, Sheet } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';

/** Explains, on whichever screen is showing, why a call ended without the user leaving it. */
export function CallEndedSheet() {
  const { t } = useTranslation(['start', 'common']);
  const { call } = useRuntime();
  const [error, setError] = useState<CallError | null>(null);

  useEffect(
    () =>
      call.store.subscribe((state, previousState) => {
        if (previousState.phase === 'active' && state.phase === 'idle') setError(state.error);
      }),
    [call],
  );

  if (!error) return null;
  const { message, hint } = describeCallError(error, t);
  return (
    <Sheet visible title={t('callEnded')} onClose={() => setError(null)}>
      <Banner icon="exit-outline" title={message} message={hint} />
      <Button label={t('common:ok')} onPress={() => setError(null)} />
    </Sheet>
  );
}
