import { Banner } from '@/components/ui';

import { useCallNotice } from './useCallNotice';

export function CallNotice() {
  const notice = useCallNotice();
  return notice && <Banner {...notice} />;
}
