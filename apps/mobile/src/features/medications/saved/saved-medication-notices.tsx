import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';

import { useAppSelector, useWrite } from '../../../store/index.ts';
import { Notice, Text, TextLink } from '../../../ui/index.ts';
import { describeIngredientChange } from './describe-change.ts';
import { acknowledgeIngredientChange, getIngredientChange, savedMedications } from './records.ts';

/** Says what the catalog has changed about a saved product; renders nothing for any other. */
export function SavedMedicationNotices({ id }: { id: string }): ReactElement | null {
  const write = useWrite();
  const saved = useAppSelector((state) => savedMedications.selectById(state, id));
  if (!saved) return null;

  const change = getIngredientChange(saved);
  return (
    <>
      {change && (
        <Notice
          tone="brand"
          icon={BellIcon}
          title="The listed ingredients changed"
          message={describeIngredientChange(change)}
        >
          <Text variant="detail" color="secondaryText">
            The verdict uses the new list. A package that you already have may follow the old one.
          </Text>
          <TextLink label="Got it" onPress={() => write(acknowledgeIngredientChange(saved))} />
        </Notice>
      )}
      {saved.isDelisted && (
        <Notice
          title="No longer in our catalog"
          message="This is your saved copy, and it gets no updates. Check your next refill."
        />
      )}
    </>
  );
}
