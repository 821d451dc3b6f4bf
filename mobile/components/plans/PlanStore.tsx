import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, Screen, ScreenHeader, Text, TextScaleLimit, useIsCompactHeight } from '@/components/ui';
import { useEntitlement } from '@/hooks/data/useEntitlement';
import type { Purchases } from '@/plans/purchases';
import type { Billing, ProductId } from '@/services/plans';

import { CurrentPlan } from './CurrentPlan';
import { OutcomeBanner, type Outcome } from './OutcomeBanner';
import { ProductList } from './ProductList';

/** The Plans screen of a build with an app store connected. */
export function PlanStore({ billing, purchases }: { billing: Billing; purchases: Purchases }) {
  const { t } = useTranslation('plans');
  const isCompact = useIsCompactHeight();
  const [chosenId, setChosenId] = useState<ProductId>();
  const [lastOutcome, setLastOutcome] = useState<Outcome | null>(null);
  const { openPurchase } = useStore(purchases.store);
  const activeTier = useEntitlement()?.tier;
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const outcomeHandlers = {
    onMutate: () => setLastOutcome(null),
    // An open purchase is shown from the store, so that its banner goes when it completes.
    onSuccess: (outcome: Outcome) =>
      setLastOutcome(outcome === 'pending' || outcome === 'unconfirmed' ? null : outcome),
  };
  const purchase = useMutation({ mutationFn: purchases.purchasePlan, ...outcomeHandlers });
  const restoration = useMutation({ mutationFn: purchases.restorePlans, ...outcomeHandlers });

  // With a plan running, nothing is offered until the user picks a product.
  const selectedId = chosenId ?? (activeTier ? undefined : products.data?.[0]?.id);
  const shownOutcome = lastOutcome ?? openPurchase;
  const isSubscription = selectedId !== 'day24';
  // An outcome takes the caption's space, but a subscription's terms always stay beside its button.
  const isCaptionShown = isSubscription || !shownOutcome;

  const restoreButton = (
    <Button
      variant="plain"
      size="small"
      label={t('restore')}
      aria-label={t('restoreLabel')}
      disabled={restoration.isPending || purchase.isPending}
      style={styles.restore}
      onPress={() => restoration.mutate()}
    />
  );
  const footer = (
    <TextScaleLimit maxScale={isCompact ? 1.25 : 1.5}>
      {shownOutcome && <OutcomeBanner outcome={shownOutcome} />}
      {selectedId && selectedId !== activeTier && (
        <>
          <Button
            label={t(`buy.${selectedId}`)}
            loading={purchase.isPending}
            disabled={openPurchase !== null || restoration.isPending}
            onPress={() => purchase.mutate(selectedId)}
          />
          {isCaptionShown && (
            <Text variant="caption" color="textSecondary" align="center" maxScale={1.2}>
              {t(isSubscription ? 'renewsMonthly' : 'coversRoom')}
            </Text>
          )}
        </>
      )}
    </TextScaleLimit>
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} right={restoreButton} />} footer={footer}>
      <CurrentPlan onAdOutcome={setLastOutcome} />
      <ProductList
        title={t(activeTier ? 'allPlans' : 'noTimeLimit')}
        products={products}
        selectedId={selectedId}
        onSelect={setChosenId}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ restore: { paddingHorizontal: 0 } });
