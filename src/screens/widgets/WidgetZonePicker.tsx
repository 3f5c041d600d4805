import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CardList } from '@/components/CardList';
import { NoMatches } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { LetterTile } from '@/components/LetterTile';
import { ProBadge } from '@/components/ProBadge';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/Section';
import { matchesName, toAsciiName } from '@/lib/domainNames';
import type { WidgetZoneOption } from '@/services/widgetHost';
import type { Credential } from '@/stores/credentialStore';

export type ZoneOptionGroup = {
  credential: Credential;
  options: WidgetZoneOption[];
};

type Props = {
  groups: ZoneOptionGroup[];
  selectedKey: string | undefined;
  header?: ReactElement;
  onSelect: (zoneKey: string) => unknown;
};

export function WidgetZonePicker({
  groups,
  selectedKey,
  header,
  onSelect,
}: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const sections = groups
    .map(({ credential, options }) => ({
      key: credential.id,
      header: <SectionHeader title={credential.label} />,
      items: options.filter(({ name }) =>
        matchesName(toAsciiName(name), query),
      ),
    }))
    .filter(section => section.items.length > 0);

  function renderTrailing({ key, content }: WidgetZoneOption): ReactNode {
    if (content.state === 'locked') return <ProBadge />;
    return key === selectedKey ? <Icon icon={Check} color="primary" /> : null;
  }

  return (
    <>
      <SearchField
        placeholder="Search domains"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mt-3"
      />
      <CardList
        sections={sections}
        header={header}
        scrollResetKey={query}
        getItemKey={option => option.key}
        renderItem={option => (
          <Row
            role="radio"
            aria-checked={option.key === selectedKey}
            leading={<LetterTile name={option.name} />}
            title={option.name}
            subtitle={option.accountName}
            numberOfLines={1}
            trailing={renderTrailing(option)}
            onPress={() => onSelect(option.key)}
          />
        )}
        emptyState={
          <NoMatches
            message={`No domain contains “${searchText.trim()}”.`}
            onClear={() => setSearchText('')}
          />
        }
      />
    </>
  );
}
