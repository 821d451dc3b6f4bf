import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, ErrorState, Screen, ScreenHeader } from '@/components/ui';
import { useVenues } from '@/hooks/data/useVenues';
import { hasErrorCode, UNREACHABLE_CODE } from '@/lib/api/errors';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Venue } from '@/staff/types';

import { FormSkeleton } from './FormSkeleton';
import { SignInScreen } from './SignInScreen';
import { VenuePicker } from './VenuePicker';

export function McSignIn() {
  const { t } = useTranslation('staff');
  const { staff, resorts } = useRuntime();
  const wasRefused = useStore(staff.mc.store, (state) => state.wasRefused);
  const selectedResortId = useStore(resorts.selection, (state) => state.resortId);
  const { data: venues = [], status, error, refetch } = useVenues();
  const [chosenVenue, setChosenVenue] = useState<Venue>();
  const venue = chosenVenue ?? venues.find(({ resortId }) => resortId === selectedResortId) ?? venues.at(0);

  if (!venue) {
    return (
      <Screen header={<ScreenHeader title={t('mc.title')} />}>
        {status === 'pending' && <FormSkeleton />}
        {status === 'error' && (
          <ErrorState offline={hasErrorCode(error, UNREACHABLE_CODE)} onRetry={() => void refetch()} />
        )}
        {status === 'success' && (
          <EmptyState
            icon="megaphone-outline"
            title={t('mc.noVenuesTitle')}
            message={t('mc.noVenuesMessage')}
            action={{ label: t('mc.checkAgain'), onPress: () => void refetch() }}
          />
        )}
      </Screen>
    );
  }
  return (
    <SignInScreen
      role="mc"
      wasRefused={wasRefused}
      inputProps={{ secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'current-password' }}
      onSignIn={(passcode) => staff.mc.signIn(venue, passcode)}
    >
      <VenuePicker venues={venues} value={venue} onChange={setChosenVenue} />
    </SignInScreen>
  );
}
