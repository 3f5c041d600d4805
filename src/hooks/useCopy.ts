import { setStringAsync } from 'expo-clipboard';
import { useToast } from './useToast';

/** Returns a function that copies `value` and confirms with "`label` copied". */
export function useCopy(): (value: string, label: string) => void {
  const showToast = useToast();
  return (value, label) => {
    void setStringAsync(value).then(() =>
      showToast({ kind: 'success', message: `${label} copied` }),
    );
  };
}
