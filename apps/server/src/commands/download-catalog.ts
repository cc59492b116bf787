import path from 'node:path';
import { parseArgs } from 'node:util';

import { createDownloadReporter } from '../catalog/download/console-reporter.ts';
import { downloadCatalog, selectSections } from '../catalog/download/download-catalog.ts';
import { CATALOG_SECTIONS } from '../catalog/sections.ts';
import { describeError, runCommand } from './run-command.ts';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { section: { type: 'string', multiple: true, default: [] } },
  });
  const [directory] = positionals;
  if (directory === undefined || positionals.length > 1) {
    throw new Error('Usage: npm run catalog:download -- <directory> [--section <name>]...');
  }

  const sections = selectSections(CATALOG_SECTIONS, values.section);
  const failures = await downloadCatalog(sections, path.resolve(directory), createDownloadReporter());
  if (failures.length > 0) {
    throw new Error(
      [...failures.map(describeError), 'Run the command again to fetch the missing files.'].join('\n'),
    );
  }
});
