import { StyleSheet, View } from 'react-native';

import { CallNotice } from '@/components/call/CallNotice';
import { OutOfMinutesBanner } from '@/components/plans/OutOfMinutesBanner';
import { useCallState } from '@/hooks/useCall';
import { colors, radii } from '@/theme';

/** The call's state on an opaque background, because a translucent banner is unreadable over snow. */
export function CameraNotice() {
  const isOutOfMinutes = useCallState((state) => state.suspensions.includes('outOfMinutes'));
  return <View style={styles.opaqueBackground}>{isOutOfMinutes ? <OutOfMinutesBanner /> : <CallNotice />}</View>;
}

const styles = StyleSheet.create({
  opaqueBackground: { borderRadius: radii.card, backgroundColor: colors.background },
});
