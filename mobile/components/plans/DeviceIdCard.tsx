import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Skeleton, Text } from '@/components/ui';
import { useSystemActions } from '@/hooks/useSystemActions';
import { useRuntime } from '@/runtime/RuntimeContext';
import { spacing } from '@/theme';

/** An operator grants a plan by this ID. */
export function DeviceIdCard() {
  const { t } = useTranslation(['plans', 'common']);
  const { api } = useRuntime();
  const { shareText } = useSystemActions();
  const deviceId = useQuery({ queryKey: ['deviceId'], queryFn: async () => (await api.getCredentials()).deviceId });

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="label" maxScale={1.3}>
          {t('noStore.deviceId')}
        </Text>
        {deviceId.isPending && <Skeleton height={18} />}
        {deviceId.isError && (
          <Text variant="caption" color="warning" maxScale={1.3}>
            {t('common:offline.title')}
          </Text>
        )}
        {deviceId.isSuccess && (
          <Text variant="caption" weight="semibold" maxScale={1.3} selectable>
            {deviceId.data}
          </Text>
        )}
      </View>
      {deviceId.isError && (
        <IconButton variant="tinted" icon="refresh" label={t('common:retry')} onPress={() => void deviceId.refetch()} />
      )}
      {deviceId.isSuccess && (
        <IconButton
          variant="tinted"
          icon="share-outline"
          label={t('noStore.shareDeviceId')}
          onPress={() => shareText(deviceId.data)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
