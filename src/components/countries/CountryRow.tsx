import { memo, type ReactNode } from 'react';
import { getCountryFlag, getCountryName } from '@/lib/countries';
import { formatBytes, formatCompact, formatCount } from '@/lib/formatNumber';
import { ShareRow } from '../charts/ShareRow';
import { Text } from '../Text';
import type { CountrySortKey, RankedCountry } from './countryRanking';

type Props = RankedCountry & { sortKey: CountrySortKey };

export const CountryRow = memo(function CountryRow({
  country,
  requests,
  bytes,
  share,
  sortKey,
}: Props): ReactNode {
  const name = getCountryName(country);
  const requestsText = formatCompact(requests);
  const bytesText = formatBytes(bytes);
  const isSortedByRequests = sortKey === 'requests';
  return (
    <ShareRow
      accessibilityLabel={`${name}, ${formatCount(requests, 'request')}, ${bytesText}`}
      leading={
        <Text
          variant="subtitle"
          weight="normal"
          className="min-w-7 text-center"
        >
          {getCountryFlag(country)}
        </Text>
      }
      title={name}
      value={isSortedByRequests ? requestsText : bytesText}
      valueWidth={isSortedByRequests ? 50 : 70}
      secondaryValue={isSortedByRequests ? bytesText : requestsText}
      share={share}
      color={isSortedByRequests ? 'primary' : 'info'}
    />
  );
});
