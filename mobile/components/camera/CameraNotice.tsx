import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallNotice } from '@/components/call/CallNotice';
import { Banner } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { colors, radii } from '@/theme';

/** The call's state on an opaque ground, because a translucent banner is unreadable over snow. */
export function CameraNotice() {
  const { t } = useTranslation('camera');
  const navigation = useNavigation();
  const isOutOfMinutes = useCallState((state) => state.suspensions.includes('outOfMinutes'));

  return (
    <View style={styles.ground}>
      {isOutOfMinutes ? (
        <Banner
          icon="hourglass"
          title={t('outOfMinutes.title')}
          action={{ label: t('outOfMinutes.action'), onPress: () => navigation.navigate('Plans') }}
        />
      ) : (
        <CallNotice />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radii.card, backgroundColor: colors.background },
});
