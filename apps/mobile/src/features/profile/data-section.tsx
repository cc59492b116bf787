import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { type ReactElement, useState } from 'react';

import { useWrite } from '../../store/index.ts';
import { ConfirmSheet, Footnote, IconTile, ListCard, ListRow, Section } from '../../ui/index.ts';
import { AccountActions, useHasAccount } from '../account/index.ts';
import { erasePhoneData } from './erase-phone-data.ts';

export function DataSection(): ReactElement {
  return useHasAccount() ? (
    <Section title="Your account">
      <AccountActions />
      <Footnote message="Your log, level and tolerances sync with your account. Heart readings, saved medications and your cards stay on this phone." />
    </Section>
  ) : (
    <Section title="Your data">
      <EraseCard />
      <Footnote message="What you save is kept on this phone, and left out of its cloud backup." />
    </Section>
  );
}

function EraseCard(): ReactElement {
  const write = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmErase(): void {
    setIsConfirming(false);
    write(erasePhoneData());
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={BroomIcon} />}
          title="Erase what stays on this phone"
          subtitle="Start again from the beginning"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title="Erase everything you saved?"
          message="Your level, tolerances, log, saved medications and emergency contact are removed from this phone for good. Premium stays, and no account is changed."
          confirmLabel="Erase everything"
          cancelLabel="Keep my data"
          onConfirm={confirmErase}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
