import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { DnsReview } from '@/stores/dnsReviewStore';
import { useStores } from './useRuntime';

/** Returns a function that opens the review sheet. With `replacesScreen`, the sheet replaces the calling modal. */
export function useDnsReview(): (
  review: DnsReview,
  options?: { replacesScreen?: boolean },
) => void {
  const { dnsReview } = useStores();
  return (review, options) => {
    Keyboard.dismiss();
    dnsReview.setState({ review });
    if (options?.replacesScreen) router.replace('/modals/review');
    else router.navigate('/modals/review');
  };
}
