import type { MapStyleElement } from 'react-native-maps';

import { colours } from '@/shared/theme';

/** Quiet enough for the markers to be the only colour. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colours.card }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colours.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colours.ground }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{ color: colours['accent-wash'] }],
  },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colours.line }] },
  {
    featureType: 'road.highway',
    elementType: 'geometry.fill',
    stylers: [{ color: colours.outline }],
  },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colours.ground }] },
];
