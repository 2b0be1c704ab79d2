import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/shared/ui';

export function MapScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Map" />
    </Screen>
  );
}
