import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  Card,
  EmptyState,
  ErrorState,
  Icon,
  ListRow,
  RadioRow,
  Screen,
  ScreenHeader,
  Sheet,
  Skeleton,
} from '@/components/ui';
import { useVenues } from '@/hooks/data/useVenues';
import { hasErrorCode, UNREACHABLE_CODE } from '@/lib/api/errors';
import { getResort, localizeName } from '@/lib/resortCatalog';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Venue } from '@/staff/types';

import { SignInScreen } from './SignInScreen';

function VenuePicker({ venues, value, onChange }: { venues: Venue[]; value: Venue; onChange(venue: Venue): void }) {
  const { t, i18n } = useTranslation('staff');
  const [isOpen, setIsOpen] = useState(false);
  const getResortName = (venue: Venue) => localizeName(getResort(venue.resortId).name, i18n.language);

  return (
    <>
      <Card
        aria-label={t('mc.changeVenue', { venue: value.name })}
        style={{ paddingVertical: 0 }}
        onPress={() => setIsOpen(true)}
      >
        <ListRow
          icon="location-outline"
          title={value.name}
          subtitle={getResortName(value)}
          trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
          divider={false}
        />
      </Card>
      <Sheet visible={isOpen} title={t('mc.venue')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('mc.venue')}>
          {venues.map((venue) => (
            <RadioRow
              key={venue.id}
              title={venue.name}
              subtitle={getResortName(venue)}
              selected={venue.id === value.id}
              onPress={() => {
                onChange(venue);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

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
        {status === 'pending' && <Skeleton height={160} />}
        {status === 'error' && (
          <ErrorState offline={hasErrorCode(error, UNREACHABLE_CODE)} onRetry={() => void refetch()} />
        )}
        {status === 'success' && (
          <EmptyState icon="megaphone-outline" title={t('mc.noVenuesTitle')} message={t('mc.noVenuesMessage')} />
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
