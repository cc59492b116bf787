import { escape } from 'es-toolkit';

import { DISCLAIMER, lightColors } from '../../../ui/index.ts';

export type DocumentSection = { title: string; lines: string[]; isList?: boolean };

/** One content for the screen, a message and a PDF, so that the three never differ. */
export type SharedDocument = { title: string; introduction: string; sections: DocumentSection[] };

const STYLE_SHEET = `
  @page { margin: 40pt; }
  body { font: 12pt/1.35 -apple-system, Roboto, Helvetica, sans-serif; color: ${lightColors.text}; margin: 0; overflow-wrap: anywhere; }
  h1 { font: 600 24pt Georgia, serif; margin: 0 0 8pt; }
  h2 { font-size: 13pt; color: ${lightColors.brand}; margin: 12pt 0 3pt; }
  p, ul { margin: 0; white-space: pre-line; }
  section { break-inside: avoid; }
  footer { font-size: 10pt; color: ${lightColors.secondaryText}; margin-top: 14pt; }`;

export function formatAsText({ title, introduction, sections }: SharedDocument): string {
  const paragraphs = sections.map((section) =>
    [section.title, ...section.lines.map((line) => (section.isList ? `• ${line}` : line))].join('\n'),
  );
  return [title, introduction, ...paragraphs, DISCLAIMER].join('\n\n');
}

export function formatAsHtml({ title, introduction, sections }: SharedDocument): string {
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `${createElement('title', title)}<style>${STYLE_SHEET}</style></head><body>`,
    createElement('h1', title),
    createElement('p', introduction),
    ...sections.map(formatSectionAsHtml),
    createElement('footer', DISCLAIMER),
    '</body></html>',
  ].join('');
}

function formatSectionAsHtml({ title, lines, isList }: DocumentSection): string {
  const body = lines.map((line) => createElement(isList ? 'li' : 'p', line)).join('');
  return `<section>${createElement('h2', title)}${isList ? `<ul>${body}</ul>` : body}</section>`;
}

function createElement(tagName: string, text: string): string {
  return `<${tagName}>${escape(text)}</${tagName}>`;
}
