import Cpu from 'lucide-react-native/icons/cpu';
import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import Settings from 'lucide-react-native/icons/settings';

export const TABS = [
  {
    name: 'index',
    title: 'Zones',
    sfSymbol: 'globe',
    materialIcon: 'language',
    icon: Globe,
  },
  {
    name: 'compute',
    title: 'Compute',
    sfSymbol: 'cpu',
    materialIcon: 'memory',
    icon: Cpu,
  },
  {
    name: 'storage',
    title: 'Storage',
    sfSymbol: 'cylinder.split.1x2',
    materialIcon: 'database',
    icon: Database,
  },
  {
    name: 'settings',
    title: 'Settings',
    sfSymbol: 'gearshape',
    materialIcon: 'settings',
    icon: Settings,
  },
] as const;
