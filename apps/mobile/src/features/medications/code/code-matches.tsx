import { type MedicationSummary, rateSummary } from '@alpha-gal/domain';
import { type Href, Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { CacheNotice, isErrorKind } from '../../../store/index.ts';
import { Column, ErrorState, ListSkeleton, PageTitle, ScreenContent } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { MedicationList } from '../medication-list.tsx';
import { type CodeLookupResult, useLookUpMedicationCodeQuery } from '../queries.ts';
import { NdcPrompt } from './ndc-prompt.tsx';

type CodeMatchesProps = { identifier: string; savedId?: string; onTypeNdc: (ndc: string) => void };

export function CodeMatches({ identifier, savedId, onTypeNdc }: CodeMatchesProps): ReactElement {
  const profile = useSensitivityProfile();
  const { currentData, error, isFetching, refetch } = useLookUpMedicationCodeQuery(identifier);
  const getHref = ({ sourceId: id }: MedicationSummary): Href =>
    savedId
      ? { pathname: '/medications/refill', params: { id, savedId } }
      : { pathname: '/medications/[id]', params: { id } };

  if (!currentData) {
    return (
      <ScreenContent>
        {error && !isFetching ? (
          <ErrorState
            isOffline={isErrorKind(error, 'offline')}
            offlineMessage="We can’t look up this code right now. It hasn’t used one of your searches."
            onRetry={refetch}
          />
        ) : (
          <ListSkeleton label="Looking up the code" rowCount={2} />
        )}
      </ScreenContent>
    );
  }

  const { products, isExact } = currentData.value;
  const [firstProduct] = products;
  if (!firstProduct) {
    return (
      <NdcPrompt
        title={currentData.cachedAt === null ? 'Not in our catalog' : 'Not in this phone’s copy'}
        message="We don’t know this code, which says nothing about safety. Try the NDC from the package, or search by name."
        onSubmit={onTypeNdc}
      />
    );
  }
  if (products.length === 1 && isExact && !currentData.isLocalOnly)
    return <Redirect href={getHref(firstProduct)} />;

  return (
    <MedicationList
      items={products.map((summary) => rateSummary(summary, profile))}
      header={
        <Column gap="md">
          <PageTitle
            title={products.length > 1 ? 'Which one is yours?' : 'Is this yours?'}
            description={`${describeAmbiguity(currentData)} Compare the name, strength and NDC with your package.`}
          />
          <CacheNotice cachedAt={currentData.cachedAt} />
        </Column>
      }
      onSelect={savedId ? (summary) => router.push(getHref(summary)) : undefined}
    />
  );
}

function describeAmbiguity({ value, isLocalOnly }: CodeLookupResult): string {
  if (isLocalOnly) return 'Without a connection, we checked only the products on this phone.';
  return value.isExact
    ? 'This code belongs to more than one product.'
    : 'We don’t have this exact package, but the start of its NDC matches.';
}
