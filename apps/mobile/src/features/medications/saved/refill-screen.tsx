import {
  compareRefill,
  formatIngredientName,
  isEmergencyProduct,
  rateIngredients,
  type Medication,
  type RefillOutcome,
  rateMedication,
} from '@alpha-gal/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type AppThunk, CacheNotice, useAppSelector, useWrite } from '../../../store/index.ts';
import {
  Button,
  Disclaimer,
  ListCard,
  Notice,
  PageTitle,
  Screen,
  Section,
  StackHeader,
  useShowToast,
} from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { MedicationLoader } from '../detail/medication-loader.tsx';
import { MedicationRow } from '../medication-row.tsx';
import { useOpenMedication } from '../quota/use-open-medication.tsx';
import { describeIngredientChange } from './describe-change.ts';
import { savedMedications, saveMedication } from './records.ts';
import { SavedMedicationNotices } from './saved-medication-notices.tsx';

const OUTCOME_TEXTS: Record<RefillOutcome, { title: string; description: string }> = {
  'same-product': { title: 'Same product', description: 'This bottle is the product that you saved.' },
  'same-ingredients': {
    title: 'New label, same ingredients',
    description: 'It is another product with the same ingredient list. Its suppliers can still differ.',
  },
  'different-ingredients': {
    title: 'Different ingredients',
    description:
      'This bottle is another version of your medicine. Don’t stop taking it without asking your pharmacist.',
  },
  incomplete: {
    title: 'We can’t fully compare',
    description:
      'It is another product, and an ingredient list is incomplete. Ask your pharmacist to compare them.',
  },
  'different-medicine': {
    title: 'This may not be the same medicine',
    description:
      'Its active ingredients, strength or release type differ in our data. Ask your pharmacist before you take it.',
  },
};

export function RefillScreen(): ReactElement {
  const { id, savedId } = useLocalSearchParams<{ id: string; savedId: string }>();
  // Kept from the first render, since saving the refill removes it.
  const [saved] = useState(useAppSelector((state) => savedMedications.selectById(state, savedId)));
  if (!saved) return <Redirect href={{ pathname: '/medications/[id]', params: { id } }} />;
  return (
    <MedicationLoader id={id}>
      {({ value, cachedAt }) => <RefillComparison saved={saved} refill={value} cachedAt={cachedAt} />}
    </MedicationLoader>
  );
}

type RefillComparisonProps = { saved: Medication; refill: Medication; cachedAt: string | null };

function RefillComparison({ saved, refill, cachedAt }: RefillComparisonProps): ReactElement {
  const profile = useSensitivityProfile();
  const write = useWrite();
  const showToast = useShowToast();
  const { openMedication, paywall } = useOpenMedication();
  const { outcome, isDoseCompared, ...change } = compareRefill(saved.record, refill.record);
  const isSameProduct = saved.record.sourceId === refill.record.sourceId;

  const { findings } = rateIngredients(refill.ingredientList, profile);
  // Epinephrine never carries a warning.
  const addedConcerns = isEmergencyProduct(refill.record)
    ? []
    : change.addedNames.filter((name) => findings.some((finding) => finding.name === name));

  function keepRefill(): void {
    if (!write(replaceSavedMedication(saved, refill))) return;
    showToast({ message: 'My medications now lists the new bottle' });
    router.dismissTo('/medications/saved');
  }

  function renderProduct(title: string, medication: Medication): ReactElement {
    const { summary, rating } = rateMedication(medication, profile);
    return (
      <Section title={title}>
        <ListCard>
          <MedicationRow summary={summary} rating={rating} onPress={() => openMedication(summary)} />
        </ListCard>
      </Section>
    );
  }

  return (
    <Screen
      header={<StackHeader title="Check my refill" />}
      footer={
        <>
          {isSameProduct || outcome === 'different-medicine' ? (
            <Button label="Done" onPress={() => router.dismissTo('/medications/saved')} />
          ) : (
            <Button label="Save the new bottle instead" onPress={keepRefill} />
          )}
          <Disclaimer />
        </>
      }
    >
      <PageTitle {...OUTCOME_TEXTS[outcome]} />
      <CacheNotice cachedAt={cachedAt} />
      {isSameProduct && <SavedMedicationNotices id={saved.record.sourceId} />}
      {renderProduct('New bottle', refill)}
      {addedConcerns.length > 0 && (
        <Notice
          title="New, and may come from mammals"
          message={addedConcerns.map(formatIngredientName).join('; ')}
        />
      )}
      {!isSameProduct && outcome === 'different-ingredients' && (
        <Notice tone="brand" title="What differs" message={describeIngredientChange(change)} />
      )}
      {!isDoseCompared && (
        <Notice message="We can’t compare the strength or release type. Check both on the labels." />
      )}
      {!isSameProduct && renderProduct('Saved', saved)}
      {paywall}
    </Screen>
  );
}

function replaceSavedMedication(saved: Medication, refill: Medication): AppThunk {
  return (dispatch) => {
    dispatch(saveMedication(refill));
    dispatch(savedMedications.remove(saved.record.sourceId));
  };
}
