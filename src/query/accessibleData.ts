import { hasErrorKind } from '@/cloudflare/errors';
import type { QueryStatus } from './queryStatus';

/** Returns the query's data, unless its last request showed that the credential may no longer see it. */
export function getAccessibleData<Data>({
  data,
  error,
}: QueryStatus<Data>): Data | undefined {
  return hasErrorKind(
    error,
    'missing_permission',
    'plan_restricted',
    'not_found',
  )
    ? undefined
    : data;
}
