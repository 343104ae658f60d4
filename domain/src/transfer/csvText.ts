// A spreadsheet runs a cell that starts with =, +, - or @ as a formula, and retypes one that looks
// like a number or a date. An apostrophe prevents both. A spreadsheet that is set to another
// delimiter also starts a cell after a semicolon, a tab or a line break, so those are covered too.

const UNSAFE_START = /^(?:[\s=+\-@'"＝＋－＠]|[\d\s:.,/-]*$)/;
const UNSAFE_AFTER_DELIMITER = /[;\t\r\n](?= *[=+\-@'"＝＋－＠])/g;

/** The empty string becomes a lone apostrophe, which distinguishes it from null. */
export function escapeCsvText(text: string): string {
  const escapedText = text.replace(UNSAFE_AFTER_DELIMITER, "$&'");
  return UNSAFE_START.test(text) ? `'${escapedText}` : escapedText;
}

export function unescapeCsvText(cell: string): string {
  return cell.replace(/^'/, '').replace(/([;\t\r\n])'/g, '$1');
}
