import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, SpringPressable } from '@/components/ui';
import { useRecordings } from '@/hooks/useCamera';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors, radii, touchTargets } from '@/theme';

/** Opens Recordings from the viewfinder, and shows the first frame of the newest recording. */
export function RecordingsButton() {
  const { t } = useTranslation('camera');
  const navigation = useNavigation();
  const { library } = useRuntime().camera;
  const newestRecording = useRecordings().at(0);
  const thumbnailUri = newestRecording && library.getThumbnailUri(newestRecording.id);
  const openRecordings = () => navigation.navigate('Recordings');

  if (!thumbnailUri) {
    return <IconButton variant="overlay" icon="film-outline" label={t('recordings.title')} onPress={openRecordings} />;
  }
  return (
    <SpringPressable
      aria-label={t('recordings.title')}
      pressedScale={0.9}
      style={styles.button}
      onPress={openRecordings}
    >
      <Image source={thumbnailUri} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
});
