import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { ActionRow, Button, FieldError, Sheet, Text, TextField } from '@/components/ui';
import { useStaffErrorText } from '@/hooks/useStaff';
import { countCharacters, findTextProblem } from '@/lib/userText';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Venue } from '@/staff/types';

import { BroadcastCard } from './BroadcastCard';
import { McLayout } from './McLayout';

const MAX_TEXT_LENGTH = 500;

interface BroadcastComposerProps {
  venue: Venue;
  /** Replaces the text of the live broadcast instead of starting one. */
  isEdit: boolean;
  isOffline: boolean;
  /** The draft was sent or discarded. */
  onDone(): void;
}

export function BroadcastComposer({ venue, isEdit, isOffline, onDone }: BroadcastComposerProps) {
  const { t } = useTranslation('staff');
  const { mc } = useRuntime().staff;
  const draftText = useStore(mc.draft, (state) => state.text);
  const [step, setStep] = useState<'typing' | 'submitted' | 'preview'>('typing');
  // The server takes one line, and pasted text often has several.
  const text = draftText.replace(/\s*[\t\n\r\u2028\u2029]\s*/g, ' ').trim();
  const problem = findTextProblem(text, MAX_TEXT_LENGTH);
  const isProblemShown = problem !== null && (step !== 'typing' || problem !== 'empty');
  const counts = { length: countCharacters(text), maxLength: MAX_TEXT_LENGTH };
  const submission = useMutation({
    mutationFn: () => (isEdit ? mc.editBroadcast(text) : mc.startBroadcast(text)),
    onSuccess: onDone,
  });
  const errorText = useStaffErrorText(submission.error);

  function showPreview(): void {
    submission.reset();
    setStep(problem ? 'submitted' : 'preview');
    if (!problem) Keyboard.dismiss();
  }

  const previewButton = <Button icon="eye-outline" label={t('mc.preview')} onPress={showPreview} />;
  const footer = isEdit ? (
    <ActionRow secondaryAction={{ icon: 'close', label: t('mc.discard'), onPress: onDone }}>{previewButton}</ActionRow>
  ) : (
    previewButton
  );
  return (
    <McLayout venue={venue} isLive={isEdit} isOffline={isOffline} footer={footer}>
      <TextField
        multiline
        label={t(isEdit ? 'mc.liveMessage' : 'mc.message')}
        placeholder={t('mc.placeholder')}
        value={draftText}
        hint={t('mc.length', counts)}
        error={isProblemShown ? t(`mc.problem.${problem}`, counts) : undefined}
        onChangeText={(typedText) => mc.draft.setState({ text: typedText })}
      />
      <Sheet visible={step === 'preview'} title={t('mc.preview')} onClose={() => setStep('typing')}>
        <BroadcastCard broadcast={{ venueName: venue.name, text }} />
        <Text variant="caption" color="textSecondary" maxScale={1.4}>
          {t(isEdit ? 'mc.editEffect' : 'mc.startEffect')}
        </Text>
        {errorText && <FieldError message={errorText} />}
        <Button
          variant="transmitting"
          icon="megaphone"
          label={t(isEdit ? 'mc.update' : 'mc.start')}
          loading={submission.isPending}
          onPress={() => submission.mutate()}
        />
      </Sheet>
    </McLayout>
  );
}
