import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { normalizeRoomCode, ROOM_CODE_LENGTH } from '@/lib/roomCode';
import { colors, spacing } from '@/theme';

interface RoomCodeFieldProps {
  code: string;
  isInvalid: boolean;
  autoFocus: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Six cells drawn under one invisible input, so that pasting and screen readers work as in any field. */
export function RoomCodeField({ code, isInvalid, autoFocus, onChange, onSubmit }: RoomCodeFieldProps) {
  const { t } = useTranslation('start');
  const [isFocused, setIsFocused] = useState(false);
  const characters = [...code];
  const cursorIndex = Math.min(characters.length, ROOM_CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    const input = [...normalizeRoomCode(text)];
    const isWholeCodeAppended = input.length === characters.length + ROOM_CODE_LENGTH;
    onChange((isWholeCodeAppended ? input.slice(-ROOM_CODE_LENGTH) : input.slice(0, ROOM_CODE_LENGTH)).join(''));
  }

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {t('code.label')}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: ROOM_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, isFocused && index === cursorIndex && styles.focused, isInvalid && styles.invalid]}
            >
              <Text variant="headline" numeric tabular maxScale={1.3}>
                {characters[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={handleChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          keyboardAppearance="dark"
          // Both keyboards type Latin letters directly, with no kana conversion.
          keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
          returnKeyType="join"
          style={styles.input}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
