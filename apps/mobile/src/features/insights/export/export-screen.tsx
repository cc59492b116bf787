import {
  AGGREGATION_STEPS,
  formatDayInterval,
  getHistoryInterval,
  getLogEntries,
  type LogEntry,
} from '@alpha-gal/domain';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { type ReactElement, useState } from 'react';

import { useCurrentDate, useServices } from '../../../services/index.ts';
import {
  Button,
  Card,
  ChoiceCard,
  Column,
  EmojiTile,
  Footnote,
  Row,
  Screen,
  StackHeader,
  Text,
} from '../../../ui/index.ts';
import { formatEntryCount, useLogRecords } from '../../log/index.ts';
import { MissingVitals, useVitals } from '../../vitals/index.ts';
import { EXPORT } from '../insight-tools.ts';
import { PremiumGate } from '../premium-gate.tsx';
import { RangeFields } from './range-fields.tsx';
import { type Spreadsheet, SpreadsheetSection } from './spreadsheet-section.tsx';
import { useExport } from './use-export.ts';
import { useExportRange } from './use-export-range.ts';

export function ExportScreen(): ReactElement {
  return (
    <PremiumGate tool={EXPORT}>
      <ExportForm />
    </PremiumGate>
  );
}

function ExportForm(): ReactElement {
  const { hrvMethod, storeName } = useServices().health;
  const range = useExportRange();
  const entries = getLogEntries(useLogRecords(range.interval), range.interval);
  // Only the status is used here: whether the phone has any vitals to offer.
  const { vitals, reloadVitals } = useVitals(
    getHistoryInterval(useCurrentDate(), true),
    AGGREGATION_STEPS[365],
  );
  const [isVitalsSelected, setIsVitalsSelected] = useState(true);
  const hasVitals = vitals.status !== 'missing';
  const { pendingFile, exportFile } = useExport(range.interval, hasVitals && isVitalsSelected);

  const spreadsheets: Spreadsheet[] = [
    { table: 'meals', title: 'Meals', subtitle: formatEntryCount(entries, 'meal') },
    { table: 'symptoms', title: 'Symptoms', subtitle: formatEntryCount(entries, 'reaction') },
    { table: 'exposures', title: 'Exposures', subtitle: formatEntryCount(entries, 'exposure') },
  ];
  if (hasVitals)
    spreadsheets.push({
      table: 'vitals',
      title: 'Daily vitals',
      subtitle: `Heart rate and HRV (${hrvMethod})`,
    });

  return (
    <Screen
      header={<StackHeader title={EXPORT.title} />}
      footer={
        <Button
          label="Share PDF report"
          icon={ExportIcon}
          isDisabled={!range.isValid || vitals.status === 'loading'}
          isBusy={pendingFile === 'report'}
          onPress={() => exportFile('report')}
        />
      }
    >
      <RangeFields range={range} />
      {range.isValid && (
        <>
          <Column gap="md">
            <ReportCard period={formatDayInterval(range.interval)} entries={entries} />
            {vitals.status === 'missing' ? (
              <MissingVitals cause={vitals.cause} onRetry={reloadVitals} />
            ) : (
              <ChoiceCard
                role="checkbox"
                title="Include vitals in the report"
                description={`Daily heart rate and HRV from ${storeName}`}
                isSelected={isVitalsSelected}
                onPress={() => setIsVitalsSelected(!isVitalsSelected)}
              />
            )}
          </Column>
          <SpreadsheetSection spreadsheets={spreadsheets} pendingFile={pendingFile} onShare={exportFile} />
        </>
      )}
      <Footnote message="Files are made on this phone and go only where you send them. They hold health information, your notes included." />
    </Screen>
  );
}

function ReportCard({ period, entries }: { period: string; entries: LogEntry[] }): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <EmojiTile source={EXPORT.emoji} />
        <Column isFlexible>
          <Text role="heading" variant="section">
            Report for your clinician
          </Text>
          <Text variant="detail" color="secondaryText">
            {period}
          </Text>
        </Column>
      </Row>
      <Text>
        {entries.length === 0
          ? 'Nothing is logged in these days. The report will still have your history and medications.'
          : `${formatEntryCount(entries, 'reaction')} and ${formatEntryCount(entries, 'meal')}, with a summary, your history and your medications.`}
      </Text>
    </Card>
  );
}
