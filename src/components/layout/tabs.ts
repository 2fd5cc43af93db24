import type { IconName } from '../common/Icon';

export const TABS = [
  { route: 'index', label: 'home', icon: 'home-outline', activeIcon: 'home' },
  {
    route: 'calendar',
    label: 'calendar',
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  {
    route: 'clients',
    label: 'clients',
    icon: 'account-group-outline',
    activeIcon: 'account-group',
  },
  { route: 'reports', label: 'reports', icon: 'chart-box-outline', activeIcon: 'chart-box' },
  { route: 'settings', label: 'settings', icon: 'cog-outline', activeIcon: 'cog' },
] as const satisfies { route: string; label: string; icon: IconName; activeIcon: IconName }[];
