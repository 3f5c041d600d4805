import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { SearchField } from '@/components/SearchField';
import { TextButton } from '@/components/TextButton';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useStores } from '@/hooks/useRuntime';
import { HistoryButton } from '../history/HistoryButton';

type Props = {
  /** Undefined while the search is closed. */
  text: string | undefined;
  onChangeText: (text: string | undefined) => void;
};

export function SearchBar({ text, onChangeText }: Props): ReactNode {
  const { recentSearches } = useStores();
  const isOpen = text !== undefined;

  function saveSearch(): void {
    if (text?.trim()) recentSearches.getState().addSearch(text.trim());
  }

  function closeSearch(): void {
    saveSearch();
    Keyboard.dismiss();
    onChangeText(undefined);
  }

  useAndroidBack(isOpen, closeSearch);

  return (
    <View className="mx-4 mt-3 flex-row items-center gap-2">
      <SearchField
        placeholder="Search domains, records or IPs"
        value={text ?? ''}
        onChangeText={onChangeText}
        onFocusChange={isFocused =>
          isFocused ? onChangeText(text ?? '') : saveSearch()
        }
        className="flex-1"
      />
      {isOpen ? (
        <TextButton label="Cancel" onPress={closeSearch} />
      ) : (
        <HistoryButton />
      )}
    </View>
  );
}
