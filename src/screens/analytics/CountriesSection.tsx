import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { CountryStat, TrafficRange } from '@/cloudflare/traffic';
import { Card } from '@/components/Card';
import {
  rankCountries,
  type CountrySortKey,
} from '@/components/countries/countryRanking';
import { CountryRow } from '@/components/countries/CountryRow';
import { CountrySortControl } from '@/components/countries/CountrySortControl';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';

const VISIBLE_COUNTRY_COUNT = 5;

type Props = { zoneId: string; range: TrafficRange; countries: CountryStat[] };

export function CountriesSection({
  zoneId,
  range,
  countries,
}: Props): ReactNode {
  const [sortKey, setSortKey] = useState<CountrySortKey>('requests');
  if (countries.length === 0) return null;

  function openAllCountries(): void {
    router.navigate({
      pathname: '/modals/countries',
      params: { zoneId, range, sortKey },
    });
  }

  return (
    <Section
      title="Countries"
      trailing={
        countries.length > VISIBLE_COUNTRY_COUNT && (
          <TextButton
            label={`See all ${countries.length}`}
            onPress={openAllCountries}
          />
        )
      }
    >
      <CountrySortControl value={sortKey} onChange={setSortKey} />
      <Card>
        {rankCountries(countries, sortKey)
          .slice(0, VISIBLE_COUNTRY_COUNT)
          .map(stat => (
            <CountryRow key={stat.country} {...stat} sortKey={sortKey} />
          ))}
      </Card>
    </Section>
  );
}
