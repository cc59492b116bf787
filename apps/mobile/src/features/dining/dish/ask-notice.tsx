import { isSourceOutdated, type RatedDish } from '@alpha-gal/domain';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { Notice, Text } from '../../../ui/index.ts';
import { CHECK_WITH_RESTAURANT, describeNameMentions } from '../descriptions.ts';

/** Says why a dish is unknown, and what to ask. */
export function AskNotice({ dish }: { dish: RatedDish }): ReactElement {
  const currentDate = useCurrentDate();
  const mentions = describeNameMentions(dish);
  return (
    <Notice
      tone="brand"
      icon={ChatCircleTextIcon}
      title={CHECK_WITH_RESTAURANT}
      message={describeGap(dish, currentDate)}
    >
      {mentions && <Text variant="detailStrong">{mentions}.</Text>}
    </Notice>
  );
}

function describeGap({ item, rating }: RatedDish, currentDate: Date): string {
  if (rating.completeness === 'none') {
    return 'We have no ingredients for this dish, and we don’t guess. Ask about meat, broth, lard and how it is cooked.';
  }
  if (rating.completeness === 'complete') {
    return 'Some of the listed ingredients don’t say what they are made of. Ask whether any comes from a mammal.';
  }
  if (item.ingredientCompleteness !== 'complete') {
    return 'We know only part of what is in this dish. Allergen charts don’t cover beef or pork, so ask about meat, broth and frying fat.';
  }
  return isSourceOutdated(item.sourceDate, currentDate)
    ? 'The ingredient list is more than two years old. Ask whether the recipe has changed.'
    : 'The list may not cover everything, such as how the dish is cooked. Ask about the fat, and whether the fryer or grill is shared with meat.';
}
