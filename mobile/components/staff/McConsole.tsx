import { useState } from 'react';

import { Skeleton } from '@/components/ui';
import { useVenueBroadcast } from '@/hooks/useVenueBroadcast';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { Broadcast, Venue } from '@/staff/types';
import { radii } from '@/theme';

import { BroadcastCard } from './BroadcastCard';
import { BroadcastComposer } from './BroadcastComposer';
import { LiveBroadcastActions } from './LiveBroadcastActions';
import { McLayout } from './McLayout';

export function McConsole({ venue }: { venue: Venue }) {
  const { mc } = useRuntime().staff;
  const { status, broadcast } = useVenueBroadcast(venue);
  const [editedId, setEditedId] = useState<string>();
  const isOffline = status === 'offline';

  function startEditing({ id, text }: Broadcast): void {
    mc.draft.setState((draft) => ({ text: draft.text || text }));
    setEditedId(id);
  }

  function discardDraft(): void {
    mc.draft.setState({ text: '' });
    setEditedId(undefined);
  }

  if (status === 'loading') {
    return (
      <McLayout venue={venue} isOffline={false}>
        <Skeleton height={160} radius={radii.card} />
      </McLayout>
    );
  }
  if (!broadcast || broadcast.id === editedId) {
    return (
      <BroadcastComposer venue={venue} isEdit={broadcast !== undefined} isOffline={isOffline} onDone={discardDraft} />
    );
  }
  return (
    <McLayout
      venue={venue}
      isLive
      isOffline={isOffline}
      footer={<LiveBroadcastActions onEdit={() => startEditing(broadcast)} />}
    >
      <BroadcastCard broadcast={broadcast} />
    </McLayout>
  );
}
