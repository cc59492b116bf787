import { formatCount } from '@alpha-gal/domain';
import { xor } from 'es-toolkit';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { useWrite } from '../../../store/index.ts';
import {
  Button,
  ChoiceCard,
  Column,
  ConfirmSheet,
  Disclaimer,
  ListCard,
  ListRow,
  navigateBack,
  Notice,
  PageTitle,
  Screen,
  Section,
  useShowToast,
} from '../../../ui/index.ts';
import { applyChanges } from './apply-changes.ts';
import { describeProposal } from './describe-proposal.ts';
import { type CalibrationAnswers, useCalibration } from './use-calibration.ts';

type ProposalsStepProps = CalibrationAnswers & { header: ReactElement };

export function ProposalsStep({ header, ...answers }: ProposalsStepProps): ReactElement {
  const { haptics } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  const { proposals, remarks } = useCalibration(answers);
  const [selectedProposals, setSelectedProposals] = useState(
    proposals.filter(({ isLowering }) => !isLowering),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const hasProposals = proposals.length > 0;
  const hasLowering = proposals.some(({ isLowering }) => isLowering);

  function acceptProposals(): void {
    setIsConfirming(false);
    if (!write(applyChanges(selectedProposals.map(({ change }) => change)))) return;
    haptics.playSuccess();
    showToast({ message: `${formatCount(selectedProposals.length, 'change')} saved to your profile` });
    navigateBack();
  }

  return (
    <Screen
      header={header}
      footer={
        hasProposals ? (
          <>
            <Button
              label={
                selectedProposals.length > 0
                  ? `Accept ${formatCount(selectedProposals.length, 'change')}`
                  : 'Accept'
              }
              isDisabled={selectedProposals.length === 0}
              onPress={hasLowering ? () => setIsConfirming(true) : acceptProposals}
            />
            <Button variant="plain" label="Keep my settings" onPress={navigateBack} />
          </>
        ) : (
          <Button label="Done" onPress={navigateBack} />
        )
      }
    >
      {hasProposals ? (
        <PageTitle
          title={formatCount(proposals.length, 'suggestion')}
          description="Nothing changes until you accept it."
        />
      ) : (
        <PageTitle
          title="No changes suggested"
          description="Your level and tolerances stay as they are. Review them again after a reaction or a tick bite."
        />
      )}
      {hasLowering && (
        <Notice
          tone="brand"
          icon={StethoscopeIcon}
          title="Ask your clinician first"
          message="You would see fewer warnings. Going without a reaction doesn’t make something safe, and this is no reason to eat anything new."
        />
      )}
      {hasProposals && (
        <Column gap="md">
          {proposals.map((proposal) => {
            const { title, effect } = describeProposal(proposal);
            return (
              <ChoiceCard
                key={title}
                role="checkbox"
                overline={proposal.isLowering ? 'Fewer warnings' : 'More careful'}
                title={title}
                description={`${proposal.reason}\n${effect}`}
                isSelected={selectedProposals.includes(proposal)}
                onPress={() => setSelectedProposals(xor(selectedProposals, [proposal]))}
              />
            );
          })}
        </Column>
      )}
      {remarks.length > 0 && (
        <Section title="Why warnings stay on">
          <ListCard>
            {remarks.map((remark) => (
              <ListRow key={remark} isPlain title={remark} />
            ))}
          </ListCard>
        </Section>
      )}
      <Disclaimer />
      {isConfirming && (
        <ConfirmSheet
          title="Has your clinician agreed?"
          message="Only your clinician can tell whether fewer warnings are right for you. You can run this review again after you’ve asked."
          cancelLabel="Not yet"
          confirmLabel="Yes, my clinician agreed"
          onCancel={() => setIsConfirming(false)}
          onConfirm={acceptProposals}
        />
      )}
    </Screen>
  );
}
