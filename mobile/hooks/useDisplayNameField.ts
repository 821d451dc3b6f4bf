import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextFieldProps } from '@/components/ui';
import { DISPLAY_NAME_MAX_LENGTH, findTextProblem } from '@/lib/userText';
import { useRuntime } from '@/runtime/RuntimeContext';

import { useSettings } from './useSettings';

/** The state and rules of the "Your name" field, which starts from the remembered name. */
export function useDisplayNameField() {
  const { t } = useTranslation('start');
  const { settings } = useRuntime();
  const savedName = useSettings((state) => state.displayName);
  const [name, setName] = useState(savedName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const problem = findTextProblem(name, DISPLAY_NAME_MAX_LENGTH);
  const isProblemShown = problem !== null && (isSubmitted || problem !== 'empty');

  /** Remembers and returns the name, or shows what is wrong with it and returns null. */
  function submitName(): string | null {
    setIsSubmitted(true);
    if (problem) return null;
    settings.setState({ displayName: name.trim() });
    return name.trim();
  }

  const fieldProps: TextFieldProps = {
    label: t('name.label'),
    placeholder: t('name.placeholder'),
    value: name,
    onChangeText: setName,
    error: isProblemShown ? t(`name.${problem}`, { maxLength: DISPLAY_NAME_MAX_LENGTH }) : undefined,
    autoComplete: 'given-name',
    autoCapitalize: 'words',
    autoCorrect: false,
  };

  return { fieldProps, submitName, isChanged: name.trim() !== savedName };
}
