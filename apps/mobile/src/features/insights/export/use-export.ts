import {
  createExportFileName,
  type CsvTable,
  type DailyVitals,
  type ExportContent,
  formatCsvTable,
  formatReportHtml,
  type TimeInterval,
} from '@alpha-gal/domain';
import { delay } from 'es-toolkit';
import { useState } from 'react';

import type { Health } from '../../../services/health.ts';
import { useServices } from '../../../services/index.ts';
import { lightColors, useShowToast } from '../../../ui/index.ts';
import { useLogRecords } from '../../log/index.ts';
import { useHistoryLines, useMedicalDetails, useMedicationLines } from '../../medical-card/index.ts';
import { EXPORT_LABELS } from './export-labels.ts';

export type ExportFile = 'report' | CsvTable;

type Export = { pendingFile: ExportFile | null; exportFile: (file: ExportFile) => void };

/** Vitals are read for each file and go only into it. */
export function useExport(interval: TimeInterval, hasVitalsInReport: boolean): Export {
  const { sharing, health, clock } = useServices();
  const showToast = useShowToast();
  const records = useLogRecords(interval);
  const { fullName, otherAllergies } = useMedicalDetails();
  const historyLines = useHistoryLines();
  const medicationLines = useMedicationLines();
  const [pendingFile, setPendingFile] = useState<ExportFile | null>(null);

  function shareFile(file: ExportFile, content: ExportContent): Promise<void> {
    if (file !== 'report') {
      const fileName = createExportFileName(file, interval, 'csv');
      return sharing.shareFile({ fileName, mimeType: 'text/csv', text: formatCsvTable(file, content) });
    }
    const html = formatReportHtml({
      ...content,
      patient: { fullName, otherAllergies, historyLines, medicationLines },
      colors: lightColors,
      currentDate: clock.getCurrentDate(),
    });
    return sharing.sharePdf({ fileName: createExportFileName(file, interval, 'pdf'), html });
  }

  async function readAndShareFile(file: ExportFile): Promise<void> {
    // Lets the busy indicator render before formatting blocks the JavaScript thread.
    await delay(0);
    const needsVitals = file === 'vitals' || (file === 'report' && hasVitalsInReport);
    const vitals = needsVitals ? await readDailyVitals(health, interval).catch(() => null) : null;
    if (needsVitals && !vitals)
      showToast({ message: 'Couldn’t read your vitals. Try again, or leave them out.' });
    else await shareFile(file, { interval, records, vitals, labels: EXPORT_LABELS });
  }

  return {
    pendingFile,
    exportFile(file) {
      // A second share would delete the temporary file of the first.
      if (pendingFile) return;
      setPendingFile(file);
      readAndShareFile(file)
        .catch(() =>
          showToast({ message: 'Couldn’t make the file. Check this phone’s free space, then try again.' }),
        )
        .finally(() => setPendingFile(null));
    },
  };
}

async function readDailyVitals(health: Health, interval: TimeInterval): Promise<DailyVitals> {
  const query = { ...interval, step: { unit: 'day', count: 1 } } as const;
  const [heartRate, hrv] = await Promise.all([
    health.getAggregates('heartRate', query),
    health.getAggregates('hrv', query),
  ]);
  return { storeName: health.storeName, hrvMethod: health.hrvMethod, aggregates: { heartRate, hrv } };
}
