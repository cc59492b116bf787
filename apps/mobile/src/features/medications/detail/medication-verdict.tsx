import {
  formatIngredientName,
  formatMedicationTitle,
  getProductNdc,
  isNsaid,
  isUrgentTreatment,
  type MedicationDetail,
  rateIngredients,
} from '@alpha-gal/domain';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import { useShare } from '../../../services/use-share.ts';
import { CacheNotice } from '../../../store/index.ts';
import {
  Column,
  describeMedicationOrigin,
  FindingCard,
  formatMonth,
  IconButton,
  MedicationFacts,
  Notice,
  Section,
  VerdictScreen,
} from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { AlternativesRow } from '../alternatives/alternatives-row.tsx';
import { formatAsText } from '../document/format-document.ts';
import { AskPharmacistButton } from '../note/ask-pharmacist-button.tsx';
import { createVerdictSummary } from '../note/create-note.ts';
import { SaveButton } from '../saved/save-button.tsx';
import { SavedMedicationNotices } from '../saved/saved-medication-notices.tsx';
import { RefillRow } from '../saved/refill-row.tsx';
import { EquivalentProducts } from './equivalent-products.tsx';
import { IngredientTable } from './ingredient-table.tsx';
import { TreatmentNotice, UnknownVerdictCard } from './verdict-notices.tsx';

type MedicationVerdictProps = { medication: MedicationDetail; cachedAt: string | null };

export function MedicationVerdict({ medication, cachedAt }: MedicationVerdictProps): ReactElement {
  const { record, ingredientList, equivalentProducts } = medication;
  const openUrl = useOpenUrl();
  const { share } = useShare();
  const profile = useSensitivityProfile();
  const rating = rateIngredients(ingredientList, profile);
  const flaggedFindings = rating.findings.filter(({ bucket }) => bucket !== 'safe');
  const isFlagged = rating.bucket === 'avoid' || rating.bucket === 'caution';
  const isUrgent = isUrgentTreatment(record);
  const productNdc = getProductNdc(record);

  function shareVerdict(): void {
    share((sharing) => sharing.shareText(formatAsText(createVerdictSummary(record, rating, profile))));
  }

  return (
    <VerdictScreen
      rating={rating}
      subject="medication"
      title={formatMedicationTitle(record)}
      details={[
        describeMedicationOrigin(record),
        productNdc ? `NDC ${productNdc}` : '',
        `Data from ${formatMonth(record.sourceDate)}`,
      ].filter(Boolean)}
      headerActions={
        <>
          <SaveButton medication={medication} />
          <IconButton icon={ExportIcon} label="Share" onPress={shareVerdict} />
        </>
      }
      actions={<AskPharmacistButton id={record.sourceId} />}
    >
      {isUrgent && rating.bucket !== 'safe' && <TreatmentNotice isUrgent />}
      <CacheNotice cachedAt={cachedAt} />
      <SavedMedicationNotices id={record.sourceId} />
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
      <Column gap="md">
        <AlternativesRow record={record} />
        <RefillRow id={record.sourceId} />
      </Column>
      <IngredientTable ingredientList={ingredientList} rating={rating} />
      <Column gap="md">
        <Notice
          tone="brand"
          title="What a label leaves out"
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
