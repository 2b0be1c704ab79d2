import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/shared/ui';

export function CalendarScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Calendar" />
    </Screen>
  );
}
