import type { PremiumPeriod } from '@alpha-gal/api';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { PremiumPlan } from '../../services/purchases.ts';
import { api, getServices } from '../../store/index.ts';
import { Button, Column, Notice, Row, Skeleton, Text, TextLink } from '../../ui/index.ts';
import { PlanPicker } from './plan-picker.tsx';
import { usePurchase } from './use-purchase.ts';

const { useGetPremiumPlansQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getPremiumPlans: build.query<PremiumPlan[], void>({
      queryFn: (_argument, queryApi) =>
        getServices(queryApi)
          .purchases.getPlans()
          .then(
            (data) => ({ data }),
            () => ({ error: { kind: 'failed' } }),
          ),
    }),
  }),
});

type PurchasePanelProps = {
  onActivated: () => void;
  /** Given in a sheet, which has a "Not now" button and closes before a link opens. */
  onDismiss?: () => void;
};

export function PurchasePanel({ onActivated, onDismiss }: PurchasePanelProps): ReactElement {
  const { data: plans = [], isFetching, refetch } = useGetPremiumPlansQuery();
  const { isBusy, message, purchasePlan, restorePurchase } = usePurchase(onActivated);
  const [chosenPeriod, setChosenPeriod] = useState<PremiumPeriod>();
  const period = chosenPeriod ?? plans[0]?.period;

  function openDocument(path: string): void {
    onDismiss?.();
    router.push(path);
  }

  return (
    <Column gap="md">
      {period ? (
        <PlanPicker plans={plans} value={period} onChange={setChosenPeriod} />
      ) : isFetching ? (
        <Skeleton height={68} />
      ) : (
        <Notice message="We can’t reach the store for prices right now." />
      )}
      {message && <Notice message={message} />}
      <Column>
        {period || isFetching ? (
          <Button
            label="Get Premium"
            isBusy={isBusy}
            isDisabled={!period}
            onPress={() => period && purchasePlan(period)}
          />
        ) : (
          <Button label="Try again" onPress={refetch} />
        )}
        <Row isWrapping style={{ justifyContent: 'space-evenly' }}>
          <Button variant="plain" label="Restore purchase" isDisabled={isBusy} onPress={restorePurchase} />
          {onDismiss && <Button variant="plain" label="Not now" onPress={onDismiss} />}
        </Row>
      </Column>
      <Row isWrapping gap="md" style={{ justifyContent: 'center' }}>
        <Text variant="caption" color="secondaryText">
          Renews until you cancel.
        </Text>
        <TextLink size="detail" label="Terms" onPress={() => openDocument('/about/terms')} />
        <TextLink size="detail" label="Privacy" onPress={() => openDocument('/about/privacy')} />
      </Row>
    </Column>
  );
}
