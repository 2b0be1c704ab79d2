import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GuideAnswer } from '@/features/sort-result';
import { findRule, ITEM_STATES } from '@/shared/domain/sorting';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { BackButton, Screen } from '@/shared/ui';

export function ItemScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; state?: string }>();
  const state = ITEM_STATES.find((known) => known === params.state);
  const rule = findRule(params.id, useGuideContext(), state);
  if (!rule) return <Redirect href="/guide" />;
  return (
    <Screen>
      <BackButton />
      <GuideAnswer rule={rule} />
    </Screen>
  );
}
