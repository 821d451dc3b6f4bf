import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RefreshControl } from 'react-native';

import { ResortDetails } from '@/components/resorts/ResortDetails';
import { ResortHeader } from '@/components/resorts/ResortHeader';
import { Screen } from '@/components/ui';
import { useResortStatus } from '@/hooks/data/useResortStatus';
import { useSelectedResort } from '@/hooks/useSelectedResort';
import { useRuntime } from '@/runtime/RuntimeContext';
import { colors } from '@/theme';

export function ResortsScreen() {
  const { resorts } = useRuntime();
  const isFocused = useIsFocused();
  const resort = useSelectedResort();
  const result = useResortStatus(resort.id, isFocused);
  // Its own pending state, so that the periodic refresh shows no spinner.
  const pullToRefresh = useMutation({ mutationFn: () => result.refreshStatus() });

  useEffect(() => {
    if (isFocused) void resorts.locateResort();
  }, [isFocused, resorts]);

  return (
    <Screen
      refreshControl={
        <RefreshControl
          refreshing={pullToRefresh.isPending}
          onRefresh={() => pullToRefresh.mutate()}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    >
      <ResortHeader placement="screen" />
      <ResortDetails resort={resort} result={result} />
    </Screen>
  );
}
