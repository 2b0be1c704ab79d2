import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/shared/ui';

export function OnboardingScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Onboarding" />
    </Screen>
  );
}
