import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListRow, RadioRow, Sheet, Text } from '@/components/ui';
import { getResort, localizeName } from '@/lib/resortCatalog';
import type { Venue } from '@/staff/types';
import { radii, spacing } from '@/theme';

const MAX_TEXT_SCALE = 1.5;

interface VenuePickerProps {
  venues: Venue[];
  value: Venue;
  onChange(venue: Venue): void;
}

export function VenuePicker({ venues, value, onChange }: VenuePickerProps) {
  const { t, i18n } = useTranslation('staff');
  const [isOpen, setIsOpen] = useState(false);
  const getResortName = (venue: Venue) => localizeName(getResort(venue.resortId).name, i18n.language);

  function selectVenue(venue: Venue): void {
    onChange(venue);
    setIsOpen(false);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {t('mc.venue')}
      </Text>
      <Card
        aria-label={t('mc.changeVenue', { venue: value.name, resort: getResortName(value) })}
        style={styles.card}
        onPress={() => setIsOpen(true)}
      >
        <ListRow
          icon="location-outline"
          title={value.name}
          subtitle={getResortName(value)}
          trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
          maxScale={MAX_TEXT_SCALE}
          divider={false}
        />
      </Card>
      <Sheet visible={isOpen} title={t('mc.chooseVenue')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('mc.venue')}>
          {venues.map((venue, index) => (
            <RadioRow
              key={venue.id}
              title={venue.name}
              subtitle={getResortName(venue)}
              selected={venue.id === value.id}
              maxScale={MAX_TEXT_SCALE}
              divider={index < venues.length - 1}
              onPress={() => selectVenue(venue)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  card: { paddingVertical: 0, borderRadius: radii.field },
});
