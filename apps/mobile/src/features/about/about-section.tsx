import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard, ListRow, Section } from '../../ui/index.ts';
import { CREDITS, PRIVACY, TERMS } from './documents.ts';

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <ListCard>
        <ListRow title={PRIVACY.title} onPress={() => router.push('/about/privacy')} />
        <ListRow title={TERMS.title} onPress={() => router.push('/about/terms')} />
        <ListRow title={CREDITS.title} onPress={() => router.push('/about/credits')} />
        <ListRow title="Community rules and contact" onPress={() => router.push('/community-rules')} />
      </ListCard>
    </Section>
  );
}
