import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

type Props = { isChecked: boolean };

/** Only the mark. The `Row` around it has the role, the state and the touch target. */
export function Checkbox({ isChecked }: Props): ReactNode {
  return (
    <Icon
      icon={isChecked ? SquareCheck : Square}
      color={isChecked ? 'primary' : 'muted'}
      size={22}
    />
  );
}
