import { fetchResource } from '../download/fetch-resource.ts';
import type { CatalogDownload } from '../types.ts';

const DOWNLOAD_PAGE_URL = 'https://fdc.nal.usda.gov/download-datasets';
const ARCHIVE_NAME_PATTERN = /FoodData_Central_branded_food_csv_\d{4}-\d{2}-\d{2}\.zip/g;

/** The archive's name holds its release date, which only USDA's download page gives. */
export async function findUsdaDownload(pageUrl = DOWNLOAD_PAGE_URL): Promise<CatalogDownload> {
  const response = await fetchResource(pageUrl);
  const newestName = (await response.text()).match(ARCHIVE_NAME_PATTERN)?.sort().at(-1);
  if (!newestName) throw new Error(`${pageUrl} links no FoodData_Central_branded_food_csv_<date>.zip`);
  return { url: new URL(`/fdc-datasets/${newestName}`, pageUrl).href, fileName: newestName };
}
