import type { Rating } from '@alpha-gal/domain';
import { uniq } from 'es-toolkit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactElement } from 'react';

import { Notice } from '../../../ui/index.ts';

const MAX_LISTED_NAME_COUNT = 12;

/** Says what the verdict could not cover, and what to do about it. */
export function UnknownParts({ rating }: { rating: Rating }): ReactElement {
  const names = uniq(rating.unrecognizedNames.map(({ name }) => name.toLowerCase().replaceAll(/\s+/g, ' ')));
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => `“${name}”`);
  if (names.length > listedNames.length) listedNames.push(`and ${names.length - listedNames.length} more`);
  return (
    <>
      {names.length > 0 && (
        <Notice
          icon={QuestionIcon}
          title={`Not recognized: ${listedNames.join(', ')}`}
          message="Compare the spelling with the package. If it matches, ask the maker whether it comes from a mammal. We read English labels only."
        />
      )}
      {rating.completeness === 'partial' && (
        <Notice
          title="Part of the list seems to be missing"
          message="Check the whole ingredient list on the package, from its first word to the “Contains” line."
        />
      )}
      {rating.completeness === 'none' && (
        <Notice
          title="There are no ingredients to check"
          message="Find the ingredient list on the package, and photograph or type it."
        />
      )}
    </>
  );
}
