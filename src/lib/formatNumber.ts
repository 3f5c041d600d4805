import { format } from 'd3-format';

export const MISSING_VALUE = '–';

const BYTE_UNITS = ['B', 'KiB', 'MiB', 'GiB', 'TiB', 'PiB'];
const COMPACT_THRESHOLD = 10_000;

// Hermes on iOS lacks Intl's compact notation, so d3-format does this work.
const formatSiPrefix = format('.3~s');
const formatOneDecimal = format(',.1~f');

/** 74310 -> "74,310" */
export const formatInteger: (value: number) => string = format(',d');

/** 1500 -> "1.5K"; 1280000 -> "1.28M" */
export function formatAbbreviated(value: number): string {
  return formatSiPrefix(value).replace('k', 'K').replace('G', 'B');
}

/** 1204 -> "1,204"; 1280000 -> "1.28M" */
export function formatCompact(value: number): string {
  return Math.abs(value) < COMPACT_THRESHOLD
    ? formatInteger(value)
    : formatAbbreviated(value);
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

/** 0.712 -> "71%"; 0.034 -> "3.4%"; undefined -> "–". A ratio between 0 and 1 is never rounded to either. */
export function formatPercent(ratio: number | undefined): string {
  if (ratio === undefined) return MISSING_VALUE;
  if (ratio > 0 && ratio < 0.001) return '<0.1%';
  if (ratio > 0.999 && ratio < 1) return '>99.9%';
  const hasDecimal = ratio < 0.1 || (ratio > 0.99 && ratio < 1);
  const formatDigits = hasDecimal ? formatOneDecimal : formatInteger;
  return `${formatDigits(ratio * 100)}%`;
}

/** 3.42 -> "3.4 ms"; 182.4 -> "182 ms"; 1530 -> "1.5 s" */
export function formatMilliseconds(durationMs: number): string {
  if (durationMs < 10) return `${formatOneDecimal(durationMs)} ms`;
  if (Math.round(durationMs) < 1000) return `${formatInteger(durationMs)} ms`;
  return `${formatOneDecimal(durationMs / 1000)} s`;
}
