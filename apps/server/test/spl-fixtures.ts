import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

export const SAMPLE_SET_ID = '00000000-0000-4000-8000-000000000001';

export function buildIngredientXml(name, { classCode = 'IACT', quantityXml = '', unii = 'SAMPLE0001' } = {}) {
  return `<ingredient classCode="${classCode}">${quantityXml}
    <ingredientSubstance><code code="${unii}"/><name>${name}</name></ingredientSubstance></ingredient>`;
}

export function buildQuantityXml(numerator, denominator = '1 1') {
  const toAttributes = (text) => text.replace(/(.*) (.*)/, 'value="$1" unit="$2"');
  return `<quantity><numerator ${toAttributes(numerator)}/><denominator ${toAttributes(denominator)}/></quantity>`;
}

function buildListingXml(
  elementName,
  {
    ndc = '00000-001',
    nameXml = 'Sample',
    form = 'TABLET',
    routes = ['ORAL'],
    status = 'active',
    strengthsByActiveName = { IBUPROFEN: ['200 mg'] },
    inactiveNames = ['STARCH, CORN', 'TALC'],
    extraXml = '',
    parts = [],
  },
) {
  const activesXml = Object.entries(strengthsByActiveName).map(([name, quantities]) =>
    buildIngredientXml(name, { classCode: 'ACTIB', quantityXml: buildQuantityXml(...quantities) }),
  );
  const routesXml = routes.map(
    (route) =>
      `<consumedIn><substanceAdministration><routeCode displayName="${route}"/></substanceAdministration></consumedIn>`,
  );
  return `<${elementName}>
      <code code="${ndc}"/><name>${nameXml}</name><formCode displayName="${form}"/>
      ${activesXml.join('')}
      ${inactiveNames.map((name) => buildIngredientXml(name)).join('')}
      <asContent><containerPackagedProduct><code code="${ndc}-01"/></containerPackagedProduct></asContent>
      ${extraXml}
      ${parts.map((part) => `<part>${buildListingXml('partProduct', part)}</part>`).join('')}
    </${elementName}>
    <subjectOf><marketingAct><statusCode code="${status}"/></marketingAct></subjectOf>
    ${routesXml.join('')}`;
}

export function buildKit(parts) {
  return { form: 'KIT', routes: [], strengthsByActiveName: {}, inactiveNames: [], parts };
}

/** A sample label; by default it has one tablet with a complete list and no trigger. */
export function buildLabelXml({
  setId = SAMPLE_SET_ID,
  version = 1,
  documentCode = '34390-5',
  products = [{}],
  description = '',
} = {}) {
  const subjectsXml = products.map(
    (product) =>
      `<subject><manufacturedProduct>${buildListingXml('manufacturedProduct', product)}</manufacturedProduct></subject>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <document xmlns="urn:hl7-org:v3">
      <code code="${documentCode}"/><effectiveTime value="20260315"/>
      <setId root="${setId}"/><versionNumber value="${version}"/>
      <author><assignedEntity><representedOrganization><name>Sample Labs</name></representedOrganization></assignedEntity></author>
      <component><structuredBody>
        <component><section><code code="48780-1"/>${subjectsXml.join('')}</section></component>
        <component><section><code code="34089-3"/><text><paragraph>${description}</paragraph></text></section></component>
      </structuredBody></component>
    </document>`;
}

export function buildZip(contentsByEntryName) {
  const zipFile = new ZipFile();
  for (const [name, contents] of Object.entries(contentsByEntryName))
    zipFile.addBuffer(Buffer.from(contents), name);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

/** Packs each label with an image into its own archive, and those into one, as DailyMed does. */
export async function buildBulkArchive(labelXmls) {
  const labelArchives = await Promise.all(
    labelXmls.map((xml) => buildZip({ 'box.jpg': 'image', 'label.xml': xml })),
  );
  return buildZip(
    Object.fromEntries(labelArchives.map((archive, index) => [`otc/label-${index + 1}.zip`, archive])),
  );
}
