import type { ReactElement } from 'react';

import { Column, PageTitle, Screen, StackHeader, Text } from '../../ui/index.ts';
import { type AboutDocument, CREDITS, PRIVACY, TERMS } from './documents.ts';

export function PrivacyScreen(): ReactElement {
  return <DocumentScreen {...PRIVACY} />;
}

export function TermsScreen(): ReactElement {
  return <DocumentScreen {...TERMS} />;
}

export function CreditsScreen(): ReactElement {
  return <DocumentScreen {...CREDITS} />;
}

function DocumentScreen({ title, introduction, sections }: AboutDocument): ReactElement {
  return (
    <Screen header={<StackHeader />}>
      <PageTitle title={title} description={introduction} />
      {sections.map((section) => (
        <Column key={section.title} gap="xs">
          <Text role="heading" variant="section">
            {section.title}
          </Text>
          <Text>{section.text}</Text>
        </Column>
      ))}
    </Screen>
  );
}
