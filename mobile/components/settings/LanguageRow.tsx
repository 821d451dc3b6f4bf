import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RadioRow, Sheet } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { useRuntime } from '@/runtime/RuntimeContext';

const LANGUAGE_OPTIONS = ['system', 'en', 'ja'] as const;

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const { settings } = useRuntime();
  const language = useSettings((state) => state.language);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language.title')}
        subtitle={t(`language.${language}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet visible={isSheetVisible} title={t('language.title')} onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup" aria-label={t('language.title')}>
          {LANGUAGE_OPTIONS.map((option) => (
            <RadioRow
              key={option}
              title={t(`language.${option}`)}
              selected={option === language}
              divider={option !== LANGUAGE_OPTIONS.at(-1)}
              onPress={() => {
                settings.setState({ language: option });
                setIsSheetVisible(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
