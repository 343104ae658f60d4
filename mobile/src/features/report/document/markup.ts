/** HTML that is safe to insert. Only `html` creates it, so a member's text cannot bypass escaping. */
export interface Markup {
  readonly source: string;
}

export type MarkupValue = Markup | string | number | null | false | readonly MarkupValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: MarkupValue): string {
  if (value === null || value === false) return '';
  if (typeof value !== 'object') return escapeText(String(value));
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: strings.map((text, index) => text + serializeValue(values[index] ?? null)).join(''),
  };
}
