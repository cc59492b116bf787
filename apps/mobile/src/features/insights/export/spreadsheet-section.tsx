import type { CsvTable } from '@alpha-gal/domain';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListCard, ListRow, Section, useColors } from '../../../ui/index.ts';
import type { ExportFile } from './use-export.ts';

export type Spreadsheet = { table: CsvTable; title: string; subtitle: string };

type SpreadsheetSectionProps = {
  spreadsheets: Spreadsheet[];
  pendingFile: ExportFile | null;
  onShare: (table: CsvTable) => void;
};

export function SpreadsheetSection({
  spreadsheets,
  pendingFile,
  onShare,
}: SpreadsheetSectionProps): ReactElement {
  const colors = useColors();
  return (
    <Section title="Spreadsheets (CSV)">
      <ListCard>
        {spreadsheets.map(({ table, title, subtitle }) => (
          <ListRow
            key={table}
            title={title}
            subtitle={subtitle}
            trailing={
              pendingFile === table ? (
                <ActivityIndicator color={colors.brand} />
              ) : (
                <ExportIcon size={22} color={colors.brand} />
              )
            }
            onPress={() => onShare(table)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
