import type { ComponentType } from 'react';

import type { Box, Position } from '@/shared/domain/geo';

interface MapMarker extends Position {
  id: string;
  label: string;
  colour: string;
  onPress: () => void;
}

export interface MapViewProps {
  /** What to show. The map moves there whenever this changes; in between, the user may pan. */
  frame: Box;
  markers: readonly MapMarker[];
  userPosition: Position | undefined;
  onMoved: (centre: Position) => void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
