import { useStore } from 'zustand';

import { McConsole } from '@/components/staff/McConsole';
import { McSignIn } from '@/components/staff/McSignIn';
import { useRuntime } from '@/runtime/RuntimeContext';

export function McBroadcastScreen() {
  const session = useStore(useRuntime().staff.mc.store, (state) => state.session);
  return session ? <McConsole venue={session.venue} /> : <McSignIn />;
}
