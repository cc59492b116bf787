import { formatIngredientName, type Rating } from '@alpha-gal/domain';
import { FirstAidKitIcon } from 'phosphor-react-native/src/icons/FirstAidKit';
import type { ReactElement } from 'react';

import { Card, Notice, Text } from '../../../ui/index.ts';

export function TreatmentNotice({ isUrgent }: { isUrgent: boolean }): ReactElement {
  return (
    <Notice
      tone={isUrgent ? 'avoid' : 'neutral'}
      icon={FirstAidKitIcon}
      title="Don’t stop or refuse a treatment"
      message={`${isUrgent ? 'This one can save your life. ' : ''}Tell your care team that you have alpha-gal syndrome, and decide together.`}
    />
  );
}

/** Explains what keeps a list from being fully known; renders nothing when it is. */
export function UnknownVerdictCard({
  rating: { completeness, unrecognizedNames },
}: {
  rating: Rating;
}): ReactElement | null {
  if (completeness === 'complete' && unrecognizedNames.length === 0) return null;
  return (
    <Card>
      <Text variant="bodyStrong">What we don’t know</Text>
      {completeness !== 'complete' && (
        <Text color="secondaryText">
          {completeness === 'none'
            ? 'Our data has no ingredients for this product.'
            : 'Our data may leave out ingredients, such as fillers or a capsule’s shell.'}
        </Text>
      )}
      {unrecognizedNames.length > 0 && (
        <Text color="secondaryText">
          We can’t tell the origin of:{' '}
          {unrecognizedNames.map(({ name }) => formatIngredientName(name)).join('; ')}.
        </Text>
      )}
      <Text color="secondaryText">Read the package, or ask your pharmacist.</Text>
    </Card>
  );
}
