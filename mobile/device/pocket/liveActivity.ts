import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';

import type { LiveStatus } from '@/services/pocket';
import { colors } from '@/theme';

import { renderCallActivity, type CallActivityProps } from './CallActivityLayout';
import { isLiveStatusAction, statusAppearances } from './statusAppearance';

/** The user has turned Live Activities off. The call needs only background audio. */
const DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

export function createCallLiveActivity(): LiveStatus {
  const factory = createLiveActivity<CallActivityProps>('CallActivity', renderCallActivity);
  const { background, text, textSecondary, primary, error } = colors;
  const palette = { background, text, textSecondary, primary, error };

  return {
    async showStatus({ microphone, title, detail, actions, staleTitle, staleAfterMs }) {
      const props = { ...statusAppearances[microphone], title, detail, actions, staleTitle, palette };
      const staleDate = new Date(Date.now() + staleAfterMs);
      // The system ends an activity after eight hours, and the user can dismiss it, so none is cached.
      const [activity] = factory.getInstances();
      if (activity) return activity.update(props, staleDate);
      if (AppState.currentState === 'background') return;
      try {
        factory.start(props, undefined, staleDate);
      } catch (startError) {
        if ((startError as { code?: string }).code !== DISABLED_ERROR_CODE) throw startError;
      }
    },

    async hideStatus() {
      await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    },

    subscribeToActions(listener) {
      const subscription = addUserInteractionListener(({ target }) => {
        if (isLiveStatusAction(target)) listener(target);
      });
      return () => subscription.remove();
    },
  };
}
