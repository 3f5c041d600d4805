import { isIP, isIPv4, isIPv6, SocketAddress } from 'node:net';
import { ApiError } from '../envelope';

const HOSTNAME = /^([\w-]{1,63}\.)*[\w-]{1,63}\.?$/;
const QUOTED_STRING = /"((?:[^"\\]|\\.)*)"/gs;
const MAX_TXT_BYTES = 4096;

/** Splits the inside of a quoted string into quoted strings of at most 255 bytes. An escape counts as one byte. */
function splitTxtString(text: string): string[] {
  const strings = [''];
  let byteCount = 0;
  for (const unit of text.match(/\\\d{3}|\\.|./gsu) ?? []) {
    const unitBytes = unit.startsWith('\\') ? 1 : Buffer.byteLength(unit);
    if (byteCount + unitBytes > 255) {
      strings.push('');
      byteCount = 0;
    }
    strings[strings.length - 1] += unit;
    byteCount += unitBytes;
  }
  return strings.map(string => `"${string}"`);
}

function parseTxtContent(content: string): string {
  const quotedContent = content.startsWith('"') ? content : `"${content}"`;
  if (
    quotedContent === '""' ||
    quotedContent.replace(QUOTED_STRING, '').trim() !== ''
  ) {
    throw new ApiError(
      400,
      9015,
      'TXT content must be non-empty and have balanced quotation marks.',
    );
  }
  if (Buffer.byteLength(content) > MAX_TXT_BYTES)
    throw new ApiError(
      400,
      9015,
      `TXT content exceeds ${MAX_TXT_BYTES} bytes.`,
    );
  return Array.from(quotedContent.matchAll(QUOTED_STRING), match =>
    splitTxtString(match[1] ?? ''),
  )
    .flat()
    .join(' ');
}

/** Validates `content` and returns it as Cloudflare stores it. */
export function parseRecordContent(type: string, content: string): string {
  switch (type) {
    case 'A':
      if (!isIPv4(content))
        throw new ApiError(
          400,
          9005,
          'Content for A record must be a valid IPv4 address.',
        );
      return content;
    case 'AAAA':
      if (!isIPv6(content))
        throw new ApiError(
          400,
          9006,
          'Content for AAAA record must be a valid IPv6 address.',
        );
      return new SocketAddress({ address: content, family: 'ipv6' }).address;
    case 'CNAME':
    case 'MX':
    case 'NS':
    case 'PTR':
      if (type === 'MX' && content === '.') return content;
      if (!HOSTNAME.test(content) || isIP(content))
        throw new ApiError(400, 9007, `Content for ${type} record is invalid.`);
      return content.toLowerCase().replace(/\.$/, '');
    case 'TXT':
      return parseTxtContent(content);
    case 'OPENPGPKEY':
      return content;
    default:
      throw new ApiError(400, 9002, 'DNS record type is invalid.');
  }
}
