import { type Markup, markup } from './markup.ts';
import type { ReportPatient } from './types.ts';

export function renderPatient({ historyLines, otherAllergies, medicationLines }: ReportPatient): Markup {
  return markup`<h2>History and medications</h2><div class="columns">
    <div>${renderLines('In the patient’s words', historyLines)}${renderLines('Other allergies', [otherAllergies])}</div>
    <div>${renderLines('Medications saved in the app today', medicationLines)}</div>
  </div>`;
}

/** An empty list reads "Not recorded", since a clinician must not take it for "none". */
function renderLines(title: string, lines: string[]): Markup {
  const filledLines = lines.filter((line) => line.trim() !== '');
  const paragraphs = (filledLines.length > 0 ? filledLines : ['Not recorded']).map(
    (line) => markup`<p>${line}</p>`,
  );
  return markup`<h3>${title}</h3>${paragraphs}`;
}
