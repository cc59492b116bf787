import type { MedicationSummary, Rated } from '@alpha-gal/domain';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ListCardItem, SCREEN_MARGIN, spacing } from '../../ui/index.ts';
import { MedicationRow } from './medication-row.tsx';
import { useOpenMedication } from './quota/use-open-medication.tsx';

type MedicationListProps<Summary> = {
  items: Rated<Summary>[];
  header: ReactElement;
  footer?: ReactElement;
  getSubtitle?: (summary: Summary) => string;
  /** Replaces opening the product's detail. */
  onSelect?: (summary: Summary) => void;
  onEndReached?: () => void;
};

export function MedicationList<Summary extends MedicationSummary>({
  items,
  header,
  footer,
  getSubtitle,
  onSelect,
  onEndReached,
}: MedicationListProps<Summary>): ReactElement {
  const { openMedication, paywall } = useOpenMedication();
  return (
    <>
      <FlatList
        data={items}
        keyExtractor={({ summary }) => summary.sourceId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        onEndReached={onEndReached}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            <MedicationRow
              {...item}
              subtitle={getSubtitle?.(item.summary)}
              onPress={() => (onSelect ?? openMedication)(item.summary)}
            />
          </ListCardItem>
        )}
      />
      {paywall}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
