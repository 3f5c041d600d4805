import { hasErrorCode } from '@/cloudflare/errors';
import type { RecordFormPath } from '@/dns/recordForm';
import { getRecordFields } from '@/dns/recordTypes';

const NAME_CODES = [9000, 81053, 81054, 81055, 81056, 81062];
const VALUE_CODES = [9005, 9006, 9007, 81057, 81058];
const PROXY_CODES = [9003, 9004];
const TTL_CODES = [9021];

/** Returns the field that Cloudflare's `error` is about, or undefined when it concerns the whole form. */
export function getErrorPath(
  error: unknown,
  type: string,
): RecordFormPath | undefined {
  if (hasErrorCode(error, ...NAME_CODES)) return 'name';
  if (hasErrorCode(error, ...VALUE_CODES))
    return `values.${getRecordFields(type).length - 1}`;
  if (hasErrorCode(error, ...PROXY_CODES)) return 'proxied';
  return hasErrorCode(error, ...TTL_CODES) ? 'ttl' : undefined;
}
