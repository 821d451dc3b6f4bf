import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FieldError, PermissionState, Text, useIsSpaceLimited } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useSystemActions } from '@/hooks/useSystemActions';
import { parseInviteLink } from '@/lib/roomCode';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, radii, spacing } from '@/theme';

/** Calls `onCode` once, however often the camera reports the same QR code. */
export function InviteScanner({ onCode }: { onCode: (code: string) => void }) {
  const { t } = useTranslation('start');
  const { QrScanner, network, haptics } = useRuntime().services;
  const { openSystemSettings } = useSystemActions();
  const permission = usePermission('camera');
  const isSpaceLimited = useIsSpaceLimited();
  const [isForeignCode, setIsForeignCode] = useState(false);
  const hasScannedRef = useRef(false);

  function handleScan(text: string) {
    if (hasScannedRef.current) return;
    const code = parseInviteLink(network.apiUrl, text);
    setIsForeignCode(code === null);
    if (code === null) return;
    hasScannedRef.current = true;
    haptics.playHaptic('success');
    onCode(code);
  }

  if (permission === 'denied' || permission === 'blocked') {
    return (
      <PermissionState
        icon="camera-outline"
        title={t('scan.deniedTitle')}
        message={t('scan.deniedMessage')}
        onOpenSettings={openSystemSettings}
      />
    );
  }
  return (
    <View style={styles.scanner}>
      <View style={[styles.viewfinder, { aspectRatio: isSpaceLimited ? 1.6 : 1 }]}>
        {permission === 'granted' && <QrScanner onScan={handleScan} style={StyleSheet.absoluteFill} />}
        <ScanFrame />
      </View>
      {isForeignCode ? (
        <FieldError message={t('scan.foreignCode')} hint={t('scan.foreignCodeHint')} />
      ) : (
        <Text color="textSecondary" align="center">
          {t('scan.instruction')}
        </Text>
      )}
    </View>
  );
}

function ScanFrame() {
  return (
    <Svg width="68%" height="68%" viewBox="0 0 100 100" style={styles.frame}>
      <Path
        d="M2 24V14A12 12 0 0 1 14 2H24M76 2H86A12 12 0 0 1 98 14V24M98 76V86A12 12 0 0 1 86 98H76M24 98H14A12 12 0 0 1 2 86V76"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  scanner: { gap: spacing.lg },
  viewfinder: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.surfaceRaised },
  frame: { position: 'absolute', left: '16%', top: '16%' },
});
