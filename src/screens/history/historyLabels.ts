import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';

export const HISTORY_STATUS_STYLES = {
  applied: { label: 'Saved', icon: CircleCheck, color: 'success' },
  partly_applied: {
    label: 'Partly saved',
    icon: TriangleAlert,
    color: 'warning',
  },
  failed: { label: 'Not saved', icon: CircleX, color: 'danger' },
  pending: {
    label: 'Not confirmed',
    icon: CircleQuestionMark,
    color: 'warning',
  },
  undone: { label: 'Undone', icon: Undo, color: 'muted' },
  partly_undone: { label: 'Partly undone', icon: Undo, color: 'warning' },
} as const;
