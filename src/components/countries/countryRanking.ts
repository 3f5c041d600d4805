import { sumBy } from 'es-toolkit/math/sumBy';
import type { CountryStat } from '@/cloudflare/traffic';
import { getRatio } from '@/lib/ratio';

export type CountrySortKey = 'requests' | 'bytes';

export type RankedCountry = CountryStat & {
  /** The country's part of the sort key's total, from 0 to 1. */
  share: number;
};

/** Orders `countries` by `sortKey`, the largest first. */
export function rankCountries(
  countries: CountryStat[],
  sortKey: CountrySortKey,
): RankedCountry[] {
  const total = sumBy(countries, stat => stat[sortKey]);
  return countries
    .map(stat => ({ ...stat, share: getRatio(stat[sortKey], total) ?? 0 }))
    .sort((left, right) => right[sortKey] - left[sortKey]);
}
