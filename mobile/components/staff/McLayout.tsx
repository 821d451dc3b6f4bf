import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Screen, ScreenHeader } from '@/components/ui';
import { getResort, localizeName } from '@/lib/resortCatalog';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Venue } from '@/staff/types';

import { SignOutButton } from './SignOutButton';
import { StaffHeading } from './StaffHeading';
import { StaffOrb } from './StaffOrb';

interface McLayoutProps {
  venue: Venue;
  /** Undefined until the server has said whether a broadcast is live. */
  isLive?: boolean;
  isOffline: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** What every state of a signed-in MC's screen shows around its own content. */
export function McLayout({ venue, isLive, isOffline, footer, children }: McLayoutProps) {
  const { t, i18n } = useTranslation(['staff', 'common']);
  const { mc } = useRuntime().staff;
  const resort = localizeName(getResort(venue.resortId).name, i18n.language);
  const signOutButton = <SignOutButton message={t('mc.signOut')} onSignOut={mc.signOut} />;

  return (
    <Screen
      header={<ScreenHeader title={t('mc.title')} right={signOutButton} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <StaffOrb
        icon="megaphone"
        tone={isLive ? 'transmitting' : 'neutral'}
        label={isLive === undefined || isOffline ? undefined : t(isLive ? 'mc.onAir' : 'mc.offAir')}
      />
      <StaffHeading title={venue.name} subtitle={t('mc.audience', { resort })} />
      {isOffline && <Banner icon="cloud-offline" title={t('common:offline.title')} />}
      {children}
      <Banner
        icon="information-circle-outline"
        tone="neutral"
        title={t('mc.notEmergency')}
        message={t('mc.notEmergencyDetail')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
