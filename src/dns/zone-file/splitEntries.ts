import type { SourceLine } from './types';

// The longest value, a TXT of 4,096 bytes, takes about 16,500 characters when every byte is escaped.
const MAX_ENTRY_LENGTH = 20_000;

const COMMENT = /;[^]*/;
const TYPOGRAPHIC_STRING = /[“„][^“”"]*[”“]/;
// A word may contain quoted parts, as in alpn="h3,h2".
const WORD = /(?:[^\s;()"\\]+|\\[^]?|"[^"\\]*(?:\\[^][^"\\]*)*")+/;
const DELIMITER = /[()"]/;
const TOKEN = new RegExp(
  [COMMENT, TYPOGRAPHIC_STRING, WORD, DELIMITER]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

// Windows DNS Server stamps dynamically registered records with their age.
const AGE_STAMP = /^\[AGE:\d+\]$/i;

/** One directive or record: a line, or several lines joined by parentheses. */
export type Entry = {
  source: SourceLine;
  indentWidth: number;
  /** As written, with quotes and escapes. */
  tokens: string[];
  comment: string;
  error?: string;
};

function straightenQuotes(token: string): string {
  return token.replace(/^[“„]([^]*)[”“]$/, '"$1"');
}

function tokenizeLine(text: string, lineIndex: number): Entry {
  const tokens: string[] = text.slice(0, MAX_ENTRY_LENGTH).match(TOKEN) ?? [];
  const comment = tokens.at(-1)?.startsWith(';') ? tokens.pop() : undefined;
  return {
    source: { lineNumber: lineIndex + 1, text },
    indentWidth: text.search(/\S/),
    tokens: /[“„]/.test(text) ? tokens.map(straightenQuotes) : tokens,
    comment: comment?.slice(1) ?? '',
    error:
      text.length > MAX_ENTRY_LENGTH
        ? 'This line is too long to be a record.'
        : undefined,
  };
}

function isParenthesis(token: string): boolean {
  return token === '(' || token === ')';
}

/** Returns the index of the entry's last line. An entry whose parenthesis is never closed ends on its first line. */
function findEndIndex(lines: Entry[], startIndex: number): number {
  const firstTokens = lines[startIndex]?.tokens ?? [];
  if (firstTokens.lastIndexOf('(') <= firstTokens.lastIndexOf(')'))
    return startIndex;
  for (let index = startIndex + 1; index < lines.length; index += 1) {
    const parenthesis = lines[index]?.tokens.find(isParenthesis);
    if (parenthesis) return parenthesis === ')' ? index : startIndex;
  }
  return startIndex;
}

function findSyntaxError(tokens: string[]): string | undefined {
  if (tokens.includes('"')) return 'A quotation mark is not closed.';
  const unpaired = tokens.filter(isParenthesis).join('').replace(/\(\)/g, '');
  if (unpaired.startsWith('(')) return 'A parenthesis is not closed.';
  if (unpaired !== '') return 'A closing parenthesis has no opening one.';
  return tokens.join('').length > MAX_ENTRY_LENGTH
    ? 'This record is too long.'
    : undefined;
}

function joinLines(firstLine: Entry, lines: Entry[]): Entry {
  const tokens = lines.flatMap(line => line.tokens);
  return {
    ...firstLine,
    tokens: tokens.filter(
      token => !isParenthesis(token) && !AGE_STAMP.test(token),
    ),
    // Comments inside the parentheses describe single fields, not the record.
    comment: lines.at(-1)?.comment || firstLine.comment,
    error: lines.find(line => line.error)?.error ?? findSyntaxError(tokens),
  };
}

/** Splits `text` into RFC 1035 entries. Blank lines and comment lines yield none. */
export function splitEntries(text: string): Entry[] {
  const lines = text
    .replace(/^\uFEFF/, '')
    .split(/\r\n|\r|\n/)
    .map(tokenizeLine)
    .filter(line => line.tokens.length > 0 || line.error);

  const entries: Entry[] = [];
  let endIndex = -1;
  lines.forEach((line, index) => {
    if (index <= endIndex) return;
    endIndex = findEndIndex(lines, index);
    entries.push(joinLines(line, lines.slice(index, endIndex + 1)));
  });
  return entries;
}
