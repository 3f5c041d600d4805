import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from './Banner';

type Props = { text: string; onRetry: () => unknown };

/** Reports a failed request whose data the screen can do without. */
export function RetryBanner({ text, onRetry }: Props): ReactNode {
  return (
    <Banner
      icon={TriangleAlert}
      text={text}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
