import type { PremiumPeriod } from '@alpha-gal/api';
import type { ReactElement } from 'react';

import type { PremiumPlan } from '../../services/purchases.ts';
import { createThemedStyles, radii, Row, spacing, Text, Touchable } from '../../ui/index.ts';

const PERIOD_LABELS = {
  yearly: { title: 'Yearly', unit: 'year' },
  monthly: { title: 'Monthly', unit: 'month' },
};

type PlanPickerProps = {
  plans: PremiumPlan[];
  value: PremiumPeriod;
  onChange: (period: PremiumPeriod) => void;
};

export function PlanPicker({ plans, value, onChange }: PlanPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Plan" align="stretch">
      {plans.map(({ period, price }) => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === value}
          onPress={() => onChange(period)}
          style={[styles.plan, period === value && styles.selected]}
        >
          <Text variant="bodyStrong">{PERIOD_LABELS[period].title}</Text>
          <Text variant="detail" color="secondaryText">
            {price} a {PERIOD_LABELS[period].unit}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
