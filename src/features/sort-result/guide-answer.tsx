import { type ReactElement, useEffect } from 'react';

import type { SortRule } from '@/shared/domain/sorting';
import { rememberItem } from '@/shared/stores/scan';

import { AnswerCard } from './answer-card';

// An answer that flashed by between two keystrokes was not looked up.
const READ_AFTER_MS = 1500;

/** The answer for an item that was searched for or picked from the guide. */
export function GuideAnswer({ rule }: { rule: SortRule }): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => rememberItem(rule.id), READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [rule.id]);

  return (
    <AnswerCard
      key={`${rule.id} ${rule.state}`}
      rule={rule}
      itemName={rule.itemName}
      streamId={rule.streamId}
      source="search"
      confidence={1}
    />
  );
}
