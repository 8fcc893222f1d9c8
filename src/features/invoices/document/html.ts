import { escape } from 'es-toolkit';

export interface Html {
  markup: string;
}

type HtmlValue = string | false | Html | Html[];

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function createHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(convertToMarkup)) };
}

function convertToMarkup(value: HtmlValue): string {
  if (value === false) return '';
  if (typeof value === 'string') return escape(value);
  return Array.isArray(value) ? value.map(convertToMarkup).join('') : value.markup;
}
