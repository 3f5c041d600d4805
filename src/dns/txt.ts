const MAX_STRING_BYTES = 255;
const QUOTED_STRING = /"((?:[^"\\]|\\[^])*)"/g;
const QUOTED_STRING_LIST = /^(?:\s*"(?:[^"\\]|\\[^])*")+\s*$/;
const ESCAPE_SEQUENCE = /((?:\\\d{3})+)|\\([^])/g;

const textEncoder = new TextEncoder();

/** Returns the length of `text` in UTF-8. */
export function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}

/** Resolves the `\X` and `\DDD` (decimal UTF-8 byte) escapes of RFC 1035. */
export function unescapeText(text: string): string {
  return text.replace(
    ESCAPE_SEQUENCE,
    (_match, byteEscapes: string | undefined, character: string) => {
      if (byteEscapes === undefined) return character;
      const bytes = byteEscapes.split('\\').slice(1).map(Number);
      return new TextDecoder().decode(Uint8Array.from(bytes));
    },
  );
}

/** Returns `text` as one quoted RFC 1035 string. */
export function quoteText(text: string): string {
  const escapedText = text
    .replace(/["\\]/g, '\\$&')
    .replace(
      /[^ -~\u0080-\uffff]/g,
      character => `\\${String(character.charCodeAt(0)).padStart(3, '0')}`,
    );
  return `"${escapedText}"`;
}

/** Joins the quoted strings of `content`. Unquoted content, as older records have, is returned unchanged. */
export function decodeTxt(content: string): string {
  if (!QUOTED_STRING_LIST.test(content)) return content;
  const strings = Array.from(
    content.matchAll(QUOTED_STRING),
    match => match[1],
  );
  return unescapeText(strings.join(''));
}

/** Splits `text` into quoted strings of at most 255 bytes, never inside a character. */
export function encodeTxt(text: string): string {
  const strings: string[] = [];
  let currentString = '';
  let byteCount = 0;
  for (const character of text) {
    const characterBytes = character < '\u0080' ? 1 : countBytes(character);
    if (byteCount + characterBytes > MAX_STRING_BYTES) {
      strings.push(currentString);
      currentString = '';
      byteCount = 0;
    }
    currentString += character;
    byteCount += characterBytes;
  }
  return [...strings, currentString].map(quoteText).join(' ');
}
