import type { ReactNode } from 'react';
import type { Option } from '../ChipGroup';
import { SegmentedControl } from '../SegmentedControl';
import type { CountrySortKey } from './countryRanking';

const SORT_OPTIONS: Option<CountrySortKey>[] = [
  { value: 'requests', label: 'By requests' },
  { value: 'bytes', label: 'By bandwidth' },
];

type Props = {
  value: CountrySortKey;
  onChange: (sortKey: CountrySortKey) => void;
};

export function CountrySortControl(props: Props): ReactNode {
  return (
    <SegmentedControl
      label="Sort countries"
      options={SORT_OPTIONS}
      {...props}
    />
  );
}
