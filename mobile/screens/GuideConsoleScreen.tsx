import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { MemberMap, useMapFocus } from '@/components/map/MemberMap';
import { CustomerSheet } from '@/components/staff/CustomerSheet';
import { RosterPanel } from '@/components/staff/RosterPanel';
import { Banner, useIsCompactHeight, useIsLargeText } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { useMemberLocations, useMemberPins } from '@/hooks/useMemberLocations';
import { useCustomerPhotos } from '@/hooks/useStaff';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, spacing } from '@/theme';

/** Says why the roster may be incomplete. */
function useConsoleNotice() {
  const { t } = useTranslation(['staff', 'call']);
  const navigation = useNavigation();
  const isServerConnected = useCallState((state) => state.isServerConnected);
  const isSignedIn = useStore(useRuntime().staff.guide.store, (state) => state.session !== null);

  if (!isServerConnected) {
    return (
      <Banner icon="sync" title={t('call:notice.reconnecting')} message={t('console.stale')} style={styles.notice} />
    );
  }
  if (isSignedIn) return undefined;
  const action = { label: t('signIn.submit'), onPress: () => navigation.navigate('GuideMode') };
  return <Banner icon="lock-closed" title={t('console.photosHidden')} action={action} style={styles.notice} />;
}

export function GuideConsoleScreen() {
  const { t } = useTranslation('staff');
  const code = useCallState((state) => state.room?.code);
  const locations = useMemberLocations();
  const getPhoto = useCustomerPhotos();
  const focus = useMapFocus();
  const notice = useConsoleNotice();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const [selectedId, setSelectedId] = useState<string>();
  const findCustomer = (participantId?: string) =>
    locations.find(({ member }) => !member.isSelf && member.participantId === participantId);
  const pins = useMemberPins(locations).map((pin) => ({ ...pin, photo: getPhoto(findCustomer(pin.id)?.member ?? {}) }));
  const selected = findCustomer(selectedId);

  if (!code) return null;
  return (
    <MemberMap
      title={t(isCompact || isLargeText ? 'console.shortTitle' : 'console.title')}
      locations={locations}
      pins={pins}
      focus={focus}
      notice={notice}
      onPinPress={setSelectedId}
    >
      <RosterPanel code={code} locations={locations} onCustomerPress={setSelectedId} />
      {selected && (
        <CustomerSheet
          location={selected}
          onShowOnMap={() => {
            focus.focusOn(selectedId);
            setSelectedId(undefined);
          }}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </MemberMap>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, backgroundColor: colors.surfaceRaised },
});
