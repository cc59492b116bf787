import { formatCount } from '@alpha-gal/domain';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';

import { Row, Touchable, useColors } from '../../../ui/index.ts';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function Stars({ value }: { value: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${value} of 5 stars`} style={{ gap: 1 }}>
      {STAR_COUNTS.map((count) => (
        <Star key={count} size={17} isFilled={count <= value} />
      ))}
    </Row>
  );
}

export function StarPicker({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (value: number) => void;
}): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Your rating">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={formatCount(count, 'star')}
          aria-checked={count === value}
          onPress={() => onChange(count)}
        >
          <Star size={40} isFilled={count <= (value ?? 0)} />
        </Touchable>
      ))}
    </Row>
  );
}

function Star({ size, isFilled }: { size: number; isFilled: boolean }): ReactElement {
  const colors = useColors();
  return (
    <StarIcon
      size={size}
      color={isFilled ? colors.brand : colors.secondaryText}
      weight={isFilled ? 'fill' : 'light'}
    />
  );
}
