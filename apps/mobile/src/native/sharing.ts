import { attempt } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../services/sharing.ts';

/** In points. Only iOS reads these; Android reads the document's `@page` rule. */
const PDF_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export function createSharing(): Sharing {
  const directory = new Directory(Paths.cache, 'shared');

  function deleteTemporaryFiles(): void {
    // A file that cannot be deleted now is deleted by the next share or launch.
    if (directory.exists) attempt(() => directory.delete());
  }

  async function shareTemporaryFile(
    fileName: string,
    mimeType: string,
    writeFile: (file: File) => Promise<void>,
  ): Promise<void> {
    deleteTemporaryFiles();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    try {
      await writeFile(file);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    } finally {
      // On Android the receiving app can read the file after the sheet closes, so it stays until the next share or launch.
      if (Platform.OS === 'ios') deleteTemporaryFiles();
    }
  }

  deleteTemporaryFiles();
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    sharePdf: ({ fileName, html }) =>
      shareTemporaryFile(fileName, 'application/pdf', async (file) => {
        const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
        await new File(uri).move(file, { overwrite: true });
      }),
    shareFile: ({ fileName, mimeType, text }) =>
      shareTemporaryFile(fileName, mimeType, (file) => file.write(text)),
  };
}
