import { type Markup, markup } from './markup.ts';
import type { ReportColors } from './types.ts';

/** Nothing depends on a background color, which printers and some PDF engines drop. */
export function renderStyleSheet(colors: ReportColors): Markup {
  return markup`<style>
    @page { margin: 40pt; @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: ${colors.secondaryText}; } }
    body { font: 10pt/1.35 -apple-system, Roboto, Helvetica, sans-serif; color: ${colors.text}; margin: 0; overflow-wrap: anywhere; }
    h1 { font: 600 22pt Georgia, serif; margin: 0 0 4pt; }
    h2 { font-size: 13pt; color: ${colors.brand}; margin: 16pt 0 5pt; break-after: avoid; }
    h3 { font-size: 10pt; margin: 6pt 0 2pt; break-after: avoid; }
    p { margin: 0 0 2pt; }
    table { width: 100%; border-collapse: collapse; }
    th, td { text-align: left; vertical-align: top; padding: 2pt 8pt 2pt 0; }
    th { color: ${colors.secondaryText}; font-weight: 600; }
    tr, .unbroken { break-inside: avoid; }
    svg { display: block; width: 100%; }
    svg text { font-size: 9px; fill: ${colors.secondaryText}; }
    footer { margin-top: 16pt; padding-top: 6pt; border-top: 1px solid ${colors.border}; break-inside: avoid; }
    .lead { font-size: 12pt; }
    .secondary { color: ${colors.secondaryText}; }
    .caption { color: ${colors.secondaryText}; font-size: 8.5pt; font-weight: 400; margin-top: 3pt; }
    .note { white-space: pre-line; font-style: italic; }
    .nowrap { white-space: nowrap; width: 1%; }
    .columns { display: flex; gap: 18pt; }
    .columns > * { flex: 1; min-width: 0; }
    .totals { gap: 8pt; margin-bottom: 8pt; }
    .totals div { border: 1px solid ${colors.border}; border-radius: 8pt; padding: 6pt 9pt; }
    .totals b { display: block; font: 600 18pt Georgia, serif; color: ${colors.brand}; }
    .counts td { border-top: 1px solid ${colors.border}; }
    .reaction { border-left: 3pt solid ${colors.brand}; padding-left: 9pt; margin: 9pt 0; }
    .reaction td { font-size: 9pt; padding-block: 1pt; }
    .reaction td:first-child { width: 62pt; }
    .reaction .nowrap { width: 42pt; }
    .legend { break-after: avoid; }
    .log { font-size: 8.5pt; }
    .log td { padding-block: 1pt; }
    .log .first td { border-top: 1px solid ${colors.border}; }
    .safe { color: ${colors.safeText}; }
    .caution { color: ${colors.cautionText}; font-weight: 600; }
    .avoid { color: ${colors.avoidText}; font-weight: 600; }
    .unknown { color: ${colors.unknownText}; }
  </style>`;
}
