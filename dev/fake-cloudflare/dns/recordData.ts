import { z } from 'zod';
import { parseBody } from '../envelope';

const uint8 = z.int().min(0).max(255);
const uint16 = z.int().min(0).max(65_535);
const word = z.string().min(1);
const quotedText = z.string();
const parameterList = z.string();
const decimal = z.number();

/** The `data` properties of each type, in the order in which `content` renders them. */
const DATA_SHAPES: Record<
  string,
  Record<string, z.ZodType<string | number>>
> = {
  SRV: { priority: uint16, weight: uint16, port: uint16, target: word },
  CAA: { flags: uint8, tag: word, value: quotedText },
  HTTPS: { priority: uint16, target: word, value: parameterList },
  SVCB: { priority: uint16, target: word, value: parameterList },
  URI: { weight: uint16, target: quotedText },
  TLSA: {
    usage: uint8,
    selector: uint8,
    matching_type: uint8,
    certificate: word,
  },
  SMIMEA: {
    usage: uint8,
    selector: uint8,
    matching_type: uint8,
    certificate: word,
  },
  SSHFP: { algorithm: uint8, type: uint8, fingerprint: word },
  DS: { key_tag: uint16, algorithm: uint8, digest_type: uint8, digest: word },
  DNSKEY: {
    flags: uint16,
    protocol: uint8,
    algorithm: uint8,
    public_key: word,
  },
  CERT: { type: uint16, key_tag: uint16, algorithm: uint8, certificate: word },
  NAPTR: {
    order: uint16,
    preference: uint16,
    flags: quotedText,
    service: quotedText,
    regex: quotedText,
    replacement: word,
  },
  LOC: {
    lat_degrees: decimal,
    lat_minutes: decimal,
    lat_seconds: decimal,
    lat_direction: z.enum(['N', 'S']),
    long_degrees: decimal,
    long_minutes: decimal,
    long_seconds: decimal,
    long_direction: z.enum(['E', 'W']),
    altitude: decimal,
    size: decimal,
    precision_horz: decimal,
    precision_vert: decimal,
  },
};

type DataValue = { content: string; data: Record<string, string | number> };

/** Validates `data` and renders it. Returns undefined for a type whose value is `content`. */
export function parseRecordData(
  type: string,
  rawData: unknown,
): DataValue | undefined {
  const shape = DATA_SHAPES[type];
  if (!shape) return undefined;

  const data = parseBody(z.strictObject(shape), rawData, 9101);
  const content = Object.entries(shape)
    // Cloudflare leaves an SRV record's priority out of `content`, and repeats it at the top level.
    .filter(([key]) => type !== 'SRV' || key !== 'priority')
    .map(([key, schema]) =>
      schema === quotedText ? JSON.stringify(data[key]) : data[key],
    )
    .join(' ')
    .trim();
  return { content, data };
}
