import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow, SwitchRow } from '@/components/ui';
import { useRuntime } from '@/runtime/RuntimeContext';

export function CameraSettingsRows() {
  const { t } = useTranslation('camera');
  const navigation = useNavigation();
  const { settings } = useRuntime().camera;
  const includeVoicesByDefault = useStore(settings, (state) => state.includeVoicesByDefault);

  return (
    <>
      <SwitchRow
        icon="videocam-outline"
        title={t('settings.voices')}
        subtitle={t('settings.voicesDetail')}
        value={includeVoicesByDefault}
        onValueChange={(value) => settings.setState({ includeVoicesByDefault: value })}
      />
      <ListRow icon="film-outline" title={t('recordings.title')} onPress={() => navigation.navigate('Recordings')} />
    </>
  );
}
