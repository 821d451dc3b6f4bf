import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RadioRow, Sheet } from '@/components/ui';
import { listResortLifts, localizeName, type ResortId, RESORTS } from '@/lib/resortCatalog';
import { useRuntime } from '@/runtime/RuntimeContext';

import { LocationOffBanner } from './LocationOffBanner';

export function ResortPickerSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t, i18n } = useTranslation('resorts');
  const { resorts } = useRuntime();
  const { resortId, mode } = useStore(resorts.selection);
  const automaticSelection = useMutation({
    mutationFn: resorts.selectAutomatically,
    onSuccess: (isSelected) => isSelected && onClose(),
  });

  function closeSheet() {
    automaticSelection.reset();
    onClose();
  }

  function selectResort(selectedId: ResortId) {
    resorts.selectResort(selectedId);
    closeSheet();
  }

  return (
    <Sheet visible={visible} title={t('picker.title')} onClose={closeSheet}>
      {automaticSelection.data === false && <LocationOffBanner purpose="picker" />}
      <View role="radiogroup" aria-label={t('picker.title')}>
        <RadioRow
          title={t('picker.automatic')}
          subtitle={t('picker.automaticDetail')}
          maxScale={1.5}
          selected={mode === 'nearest'}
          onPress={() => automaticSelection.mutate()}
        />
        {RESORTS.map((resort, index) => (
          <RadioRow
            key={resort.id}
            title={localizeName(resort.name, i18n.language)}
            subtitle={t('picker.liftCount', { liftCount: listResortLifts(resort).length })}
            maxScale={1.5}
            selected={mode !== 'nearest' && resort.id === resortId}
            divider={index < RESORTS.length - 1}
            onPress={() => selectResort(resort.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
