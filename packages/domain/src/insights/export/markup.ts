import { escape } from 'es-toolkit';

/** HTML that is safe to embed as it is. */
export type Markup = { html: string };

/** `false` renders nothing, for conditional content. */
type MarkupValue = Markup | string | number | false | MarkupValue[];

/** A template tag that escapes every interpolated string, so that user text cannot become an element. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + renderValue(values[index] ?? false)).join('') };
}

function renderValue(value: MarkupValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.html : escape(String(value));
}
