import clsx from 'clsx';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { FILTER_ACTIONS } from '@/cloudflare/firewallEvents';
import { ChipGroup } from '@/components/ChipGroup';
import { Icon } from '@/components/Icon';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsPro } from '@/hooks/usePro';
import { getActionStyle } from '@/modals/security/eventLabels';
import type { EventFilters } from './useEventFilters';

const SEARCH_PLACEHOLDER = 'IP or Ray ID';
const FIELD_BUTTON_CLASSES =
  'min-h-[46px] flex-row items-center gap-2 rounded-field border border-border bg-surface px-3.5 active:opacity-60';

type Props = { zoneId: string; filters: EventFilters };

function LockedSearchField({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`Search by ${SEARCH_PLACEHOLDER}`}
      accessibilityHint="Requires Pro"
      onPress={onPress}
      className={clsx(FIELD_BUTTON_CLASSES, 'flex-1')}
    >
      <Icon icon={Lock} color="pro" size={16} />
      <Text color="muted" numberOfLines={1} className="flex-1">
        {SEARCH_PLACEHOLDER}
      </Text>
    </Pressable>
  );
}

function BlockedAddressesButton({ zoneId }: { zoneId: string }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() =>
        router.navigate({
          pathname: '/zones/[zoneId]/blocked-addresses',
          params: { zoneId },
        })
      }
      className={FIELD_BUTTON_CLASSES}
    >
      <Icon icon={Ban} color="muted" size={16} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.4}>
        Blocked IPs
      </Text>
    </Pressable>
  );
}

export function EventControls({ zoneId, filters }: Props): ReactNode {
  const isPro = useIsPro();
  const { updateInputs } = filters;
  const startSearch = (): void => updateInputs({ isSearching: true });

  function cancelSearch(): void {
    Keyboard.dismiss();
    updateInputs({ isSearching: false, searchText: '' });
  }

  useAndroidBack(filters.isSearching, cancelSearch);

  return (
    <>
      <View
        className={clsx(
          'flex-row items-center',
          filters.isSearching ? 'gap-3' : 'gap-2',
        )}
      >
        {isPro ? (
          <SearchField
            placeholder={SEARCH_PLACEHOLDER}
            value={filters.searchText}
            onChangeText={searchText => updateInputs({ searchText })}
            onFocusChange={isFocused => {
              if (isFocused) startSearch();
            }}
            className="flex-1"
          />
        ) : (
          <LockedSearchField onPress={startSearch} />
        )}
        {filters.isSearching ? (
          <TextButton label="Cancel" onPress={cancelSearch} />
        ) : (
          <BlockedAddressesButton zoneId={zoneId} />
        )}
      </View>
      <ChipGroup
        label="Filter by action"
        value={filters.action}
        onChange={action => updateInputs({ action })}
        options={[
          { value: 'all', label: 'All' },
          ...FILTER_ACTIONS.map(action => ({
            value: action,
            label: getActionStyle(action).label,
            isLocked: !isPro,
          })),
        ]}
      />
    </>
  );
}
