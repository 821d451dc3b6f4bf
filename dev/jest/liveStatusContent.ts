import type { LiveStatusContent } from '@/services/pocket';

export const OPEN_STATUS: LiveStatusContent = {
  microphone: 'open',
  title: 'Mic on',
  detail: '2 people · Connected',
  actions: [
    { id: 'mute', label: 'Mute' },
    { id: 'leave', label: 'Leave' },
  ],
  staleTitle: 'Open the app to check your call',
  staleAfterMs: 120_000,
  channelName: 'Ongoing call',
};
