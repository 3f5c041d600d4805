import Braces from 'lucide-react-native/icons/braces';
import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';

export const COMPUTE_KIND_STYLES = {
  worker: {
    label: 'Worker',
    pluralLabel: 'Workers',
    icon: Braces,
    color: 'primary',
  },
  pages: {
    label: 'Pages',
    pluralLabel: 'Pages',
    icon: PanelsTopLeft,
    color: 'pro',
  },
} as const;
