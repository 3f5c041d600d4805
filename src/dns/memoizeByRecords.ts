import type { DnsRecord } from './types';

/** Caches the result of `compute` for as long as its list exists. The query cache replaces a list when it changes. */
export function memoizeByRecords<Result>(
  compute: (records: DnsRecord[]) => Result,
): (records: DnsRecord[]) => Result {
  const results = new WeakMap<DnsRecord[], Result>();
  return records => {
    const result = results.get(records) ?? compute(records);
    results.set(records, result);
    return result;
  };
}
