import { format } from 'date-fns';

import type { Entitlement } from '@/plans/entitlement';

export function formatExpiry({ expiresAt }: Entitlement, language: string): string {
  return expiresAt ? format(expiresAt, language === 'ja' ? 'M月d日 HH:mm' : 'MMM d, HH:mm') : '';
}
