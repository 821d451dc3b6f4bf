import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DirectResumeCard } from '@/components/direct/DirectResumeCard';
import { ContourBackground } from '@/components/home/ContourBackground';
import { RejoinButton } from '@/components/home/RejoinButton';
import { AllowanceChip } from '@/components/plans/AllowanceChip';
import { PowderCard } from '@/components/powder/PowderCard';
import { BroadcastBanner } from '@/components/staff/BroadcastBanner';
import { Button, Orb, OrbStage, Screen, SpringPressable, Text } from '@/components/ui';
import { useCallState } from '@/hooks/useCall';
import { radii, spacing, touchTargets } from '@/theme';

export function HomeScreen() {
  const { t } = useTranslation('start');
  const navigation = useNavigation();
  const isInCall = useCallState((state) => state.phase === 'active');

  return (
    <Screen background={<ContourBackground />}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" numeric maxScale={1.1}>
          Yamabiko
        </Text>
        <AllowanceChip />
      </View>
      <BroadcastBanner />
      <OrbStage minSize={124}>
        {(size) => (
          <SpringPressable
            onPress={() => navigation.navigate(isInCall ? 'Call' : 'CreateRoom')}
            style={styles.orbButton}
          >
            <Orb
              size={size}
              icon={isInCall ? 'call' : 'people'}
              tone={isInCall ? 'success' : 'primary'}
              label={isInCall ? t('home.openCall') : t('create.title')}
              ringCount={1}
            />
          </SpringPressable>
        )}
      </OrbStage>
      <RejoinButton />
      <DirectResumeCard />
      <Button
        variant="secondary"
        icon="scan-outline"
        label={t('join.title')}
        onPress={() => navigation.navigate('JoinRoom')}
      />
      <PowderCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  orbButton: { borderRadius: radii.pill },
});
