export const TABS = [
  { name: 'index', icon: 'calendar-blank-outline', activeIcon: 'calendar-blank' },
  { name: 'map', icon: 'map-marker-outline', activeIcon: 'map-marker' },
  { name: 'scan', icon: 'line-scan', activeIcon: 'line-scan' },
  { name: 'badges', icon: 'medal-outline', activeIcon: 'medal' },
  { name: 'settings', icon: 'cog-outline', activeIcon: 'cog' },
] as const;

export type Tab = (typeof TABS)[number];
