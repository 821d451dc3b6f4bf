import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ApiError } from '@/lib/api/errors';
import { useRuntime } from '@/runtime/RuntimeContext';

import { useCallState } from './useCall';

const EXPLAINED_CODES = [
  'unreachable',
  'invalid_sign_in_token',
  'invalid_passcode',
  'rate_limited',
  'broadcast_already_live',
  'broadcast_not_live',
  'photo_storage_unavailable',
] as const;

/** Says what went wrong with a staff request. Returns undefined without an error. */
export function useStaffErrorText(error: Error | null): string | undefined {
  const { t } = useTranslation(['staff', 'common']);
  if (!error) return undefined;
  const { code, retryAfterS = 0 } = error instanceof ApiError ? error : { code: '' };
  const explainedCode = EXPLAINED_CODES.find((candidate) => candidate === code);
  if (!explainedCode) return t('common:error.message');
  return t(`errors.${explainedCode}`, { minutes: Math.ceil(retryAfterS / 60) });
}

/** Null outside a guide's room. */
export function useGuideRole(): 'guide' | 'customer' | null {
  return useCallState(({ room, members }) => {
    if (!room?.guideCompany) return null;
    return members.some(({ isSelf, isHost }) => isSelf && isHost) ? 'guide' : 'customer';
  });
}

export function useHasOwnPhoto(): boolean {
  return useCallState((state) => state.members.some(({ isSelf, photoUrl }) => isSelf && photoUrl));
}

/** Returns a function from a member to the image source of their downloaded photo. */
export function useCustomerPhotos(): (member: { photoUrl?: string }) => { uri: string } | undefined {
  const uris = useStore(useRuntime().staff.customerPhotos);
  return ({ photoUrl = '' }) => {
    const uri = uris[photoUrl];
    return uri ? { uri } : undefined;
  };
}
