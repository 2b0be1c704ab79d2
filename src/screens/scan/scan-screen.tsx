import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/shared/ui';

export function ScanScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Scan" />
    </Screen>
  );
}
