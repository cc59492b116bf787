import type { MedicationDetail } from '@alpha-gal/api';
import {
  formatIngredientName,
  formatMedicationTitle,
  isNsaid,
  isUrgentTreatment,
  rateIngredients,
} from '@alpha-gal/domain';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import { CacheNotice } from '../../../store/index.ts';
import {
  Column,
  describeMedicationOrigin,
  FindingCard,
  formatMonth,
  MedicationFacts,
  Notice,
  Section,
  VerdictScreen,
} from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { EquivalentProducts } from './equivalent-products.tsx';
import { IngredientTable } from './ingredient-table.tsx';
import { TreatmentNotice, UnknownVerdictCard } from './verdict-notices.tsx';

type MedicationVerdictProps = { medication: MedicationDetail; cachedAt: string | null };

export function MedicationVerdict({ medication, cachedAt }: MedicationVerdictProps): ReactElement {
  const { record, ingredientList, equivalentProducts } = medication;
  const openUrl = useOpenUrl();
  const profile = useSensitivityProfile();
  const rating = rateIngredients(ingredientList, profile);
  const flaggedFindings = rating.findings.filter(({ bucket }) => bucket !== 'safe');
  const isFlagged = rating.bucket === 'avoid' || rating.bucket === 'caution';
  const isUrgent = isUrgentTreatment(record);

  return (
    <VerdictScreen
      rating={rating}
      subject="medication"
      title={formatMedicationTitle(record)}
      details={[describeMedicationOrigin(record), `Data from ${formatMonth(record.sourceDate)}`].filter(
        Boolean,
      )}
    >
      {isUrgent && rating.bucket !== 'safe' && <TreatmentNotice isUrgent />}
      <CacheNotice cachedAt={cachedAt} />
      {rating.bucket !== 'safe' && (
        <Section title={`Why, at your level ${profile.sensitivityLevel}`}>
          {flaggedFindings.map((finding) => (
            <FindingCard
              key={`${finding.name}/${finding.key}`}
              finding={finding}
              title={formatIngredientName(finding.name)}
              onOpenSource={openUrl}
            />
          ))}
          <UnknownVerdictCard rating={rating} />
          {isFlagged && !isUrgent && <TreatmentNotice isUrgent={false} />}
        </Section>
      )}
      <IngredientTable ingredientList={ingredientList} rating={rating} />
      <Column gap="md">
        <Notice
          tone="brand"
          icon={ChatCircleTextIcon}
          title="Ask your pharmacist"
          message="Labels rarely say whether an ingredient is from a plant or an animal, and makers change suppliers. Your pharmacist can ask the maker. Check that the NDC on your package matches."
        />
        {isNsaid(record) && (
          <Notice
            title="This is an NSAID pain reliever"
            message="Drugs of this kind can make a reaction to food worse, whatever their ingredients."
          />
        )}
      </Column>
      <MedicationFacts record={record} onOpenUrl={openUrl} />
      <EquivalentProducts
        products={equivalentProducts.filter(({ sourceId }) => sourceId !== record.sourceId)}
      />
    </VerdictScreen>
  );
}
