import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ErrorState, RadioRow, Section, Skeleton, Text, useIsSpaceLimited } from '@/components/ui';
import type { Product, ProductId } from '@/services/plans';
import { radii, spacing } from '@/theme';

const ROW_HEIGHT = 76;

interface ProductListProps {
  title: string;
  products: UseQueryResult<Product[]>;
  selectedId: ProductId | undefined;
  onSelect(id: ProductId): void;
}

export function ProductList({ title, products, selectedId, onSelect }: ProductListProps) {
  const { t } = useTranslation('plans');
  const isPriceBelowTitle = useIsSpaceLimited();

  if (products.isError && !products.isFetching) {
    return (
      <ErrorState title={t('pricesError')} message={t('pricesErrorMessage')} onRetry={() => void products.refetch()} />
    );
  }
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={t('title')} style={styles.list}>
        {!products.data && [0, 1, 2].map((index) => <Skeleton key={index} height={ROW_HEIGHT} radius={radii.card} />)}
        {products.data?.map(({ id, localizedPrice }) => (
          <Card key={id} selected={id === selectedId} style={styles.card}>
            <RadioRow
              title={isPriceBelowTitle ? `${t(`tier.${id}`)}\n${localizedPrice}` : t(`tier.${id}`)}
              subtitle={t(`tierDetail.${id}`)}
              selected={id === selectedId}
              divider={false}
              maxScale={1.5}
              trailing={
                !isPriceBelowTitle && (
                  <Text variant="bodyLarge" weight="bold" maxScale={1.4}>
                    {localizedPrice}
                  </Text>
                )
              }
              style={styles.row}
              onPress={() => onSelect(id)}
            />
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.sm },
  card: { paddingVertical: 0 },
  row: { minHeight: ROW_HEIGHT },
});
