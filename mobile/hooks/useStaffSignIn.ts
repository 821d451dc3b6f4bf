import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, unwrapResponse } from '@/lib/api/errors';
import { useRuntime } from '@/runtime/RuntimeContext';

import { useStaffErrorText } from './useStaff';

const COUNTDOWN_INTERVAL_MS = 250;
const MAX_SECRET_LENGTH = 256;

/** The lockout is read from the server, so a relaunch or a change of the phone's clock does not shorten it. */
function useSignInLockout() {
  const { api, services } = useRuntime();
  const { clock } = services;
  const { data, isPending, refetch } = useQuery({
    queryKey: ['signInLockout'],
    async queryFn() {
      const { remainingAttempts, retryAfterS } = await unwrapResponse(api.deviceClient.GET('/sign-in-lockout'));
      return { remainingAttempts, retryAfterS, endTimeMs: clock.getMonotonicTimeMs() + retryAfterS * 1000 };
    },
  });
  const [timeMs, setTimeMs] = useState(() => clock.getMonotonicTimeMs());
  const remainingS = data ? Math.max(0, Math.min(data.retryAfterS, Math.ceil((data.endTimeMs - timeMs) / 1000))) : 0;
  const isLocked = remainingS > 0;

  useEffect(() => {
    if (isLocked) return clock.startInterval(() => setTimeMs(clock.getMonotonicTimeMs()), COUNTDOWN_INTERVAL_MS);
  }, [isLocked, clock]);

  return { isPending, remainingS, remainingAttempts: data?.remainingAttempts ?? 0, refetch };
}

/** The state of a form whose one secret is a guide's sign-in code or a venue's passcode. */
export function useStaffSignIn(signIn: (secret: string) => Promise<void>, emptyMessage: string) {
  const { t } = useTranslation('staff');
  const lockout = useSignInLockout();
  const [secret, setSecret] = useState('');
  const [isEmpty, setIsEmpty] = useState(false);
  const attempt = useMutation({
    // The secret is not a mutation variable, which the mutation cache would keep.
    mutationFn: () => signIn(secret),
    async onError(error) {
      if (error instanceof ApiError && error.status !== undefined) await lockout.refetch();
    },
  });
  const errorText = useStaffErrorText(attempt.error);

  function describeFailure(): string | undefined {
    if (isEmpty) return emptyMessage;
    const { code, status } = attempt.error instanceof ApiError ? attempt.error : { code: '', status: undefined };
    if (code === 'sign_in_locked') return undefined;
    if (status !== 401 || lockout.remainingAttempts === 0) return errorText;
    return t('signIn.attemptsLeft', { error: errorText, count: lockout.remainingAttempts });
  }

  function submit(): void {
    setIsEmpty(secret.trim() === '');
    if (secret.trim() !== '' && !attempt.isPending) attempt.mutate();
  }

  return {
    lockout,
    submit,
    isSubmitting: attempt.isPending,
    fieldProps: {
      value: secret,
      error: describeFailure(),
      maxLength: MAX_SECRET_LENGTH,
      autoCorrect: false,
      returnKeyType: 'go',
      onSubmitEditing: submit,
      onChangeText(text: string) {
        setSecret(text);
        setIsEmpty(false);
        if (attempt.isError) attempt.reset();
      },
    },
  } as const;
}
