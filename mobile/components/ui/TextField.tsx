import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radii, spacing, touchTargets } from '@/theme';

import { FieldError } from './FieldError';
import { Text, useTypography } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, style, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // A line height moves single-line text off centre on iOS.
  const typography = { ...useTypography({ variant: 'bodyLarge' }), lineHeight: undefined };

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.inactive}
        selectionColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          typography,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error ? styles.invalid : null,
          style,
        ]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: touchTargets.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.card,
    color: colors.text,
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
});
