import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/shared/ui';

export function BadgesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Badges" />
    </Screen>
  );
}
