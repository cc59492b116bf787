import { uniq } from 'es-toolkit';

import { fetchResource } from '../../download/fetch-resource.ts';
import type { CatalogDownload } from '../../types.ts';

export type DailyMedAddresses = { indexPageUrl: string; fileBaseUrl: string };

export const DAILYMED_ADDRESSES: DailyMedAddresses = {
  indexPageUrl: 'https://dailymed.nlm.nih.gov/dailymed/spl-resources-all-drug-labels.cfm',
  fileBaseUrl: 'https://dailymed-data.nlm.nih.gov/public-release-files/',
};

/** `remainder` holds the vaccines. */
const ARCHIVE_CATEGORIES = ['human_rx', 'human_otc', 'remainder'];

/** The number of parts grows with each release, so the names come from DailyMed's index page. */
export async function listDailyMedDownloads({
  indexPageUrl,
  fileBaseUrl,
}: DailyMedAddresses): Promise<CatalogDownload[]> {
  const html = await (await fetchResource(indexPageUrl)).text();
  const archiveNames = ARCHIVE_CATEGORIES.flatMap((category) => {
    const names = html.match(new RegExp(`dm_spl_release_${category}(_part\\d+)?\\.zip`, 'g'));
    if (!names) throw new Error(`${indexPageUrl} names no dm_spl_release_${category} archive`);
    return uniq(names);
  });
  return [...archiveNames, 'rxnorm_mappings.zip'].map((fileName) => ({
    url: new URL(fileName, fileBaseUrl).href,
    fileName,
  }));
}
