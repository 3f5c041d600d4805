import { format } from 'd3-format';

export const MISSING_VALUE = '–';

const BYTE_UNITS = ['B', 'KiB', 'MiB', 'GiB', 'TiB', 'PiB'];
const COMPACT_THRESHOLD = 10_000;

// Hermes on iOS lacks Intl's compact notation, so d3-format does this work.
const formatSiPrefix = format('.3~s');
const formatOneDecimal = format(',.1~f');

/** 74310 -> "74,310" */
export const formatInteger: (value: number) => string = format(',d');

/** 1204 -> "1,204"; 1280000 -> "1.28M" */
export function formatCompact(value: number): string {
  if (Math.abs(value) < COMPACT_THRESHOLD) return formatInteger(value);
  return formatSiPrefix(value).replace('k', 'K').replace('G', 'B');
}

/** 1536 -> "1.5 KiB" */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1024 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  const digits = value < 100 ? formatOneDecimal(value) : formatInteger(value);
  return `${digits} ${BYTE_UNITS[unitIndex]}`;
}

/** (1, 'record') -> "1 record"; (3500, 'record') -> "3,500 records" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
