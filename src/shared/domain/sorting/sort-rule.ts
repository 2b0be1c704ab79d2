import type { Place } from '../address';
import type { CategoryId } from '../categories';
import {
  casesOf,
  resolveAdvice,
  type GuideItem,
  type ItemCase,
  type ItemState,
  type RuleScope,
} from '../guide';
import type { SortStreamId } from '../streams';
import type { Language } from '../text';

export interface GuideContext {
  place: Place;
  language: Language;
}

export interface SortOutcome {
  /** Set where the bin depends on the item's state or material. */
  state?: ItemState;
  streamId: SortStreamId;
  note: string;
  scope: RuleScope;
  /** The sources disagree, or leave this unconfirmed. */
  checkLocally: boolean;
}

/** An item's leading outcome for one household, with the others beside it. */
export interface SortRule extends SortOutcome {
  id: string;
  associationId: string;
  itemName: string;
  keywords: string[];
  category: CategoryId;
  otherOutcomes: SortOutcome[];
}

function toOutcome({ state, adviceId }: ItemCase, { place, language }: GuideContext): SortOutcome {
  const { stream, note, scope, checkLocally = false } = resolveAdvice(adviceId, place);
  return { state, streamId: stream, note: note[language], scope, checkLocally };
}

export function toSortRule(item: GuideItem, context: GuideContext, state?: ItemState): SortRule {
  const outcomes = casesOf(item).map((itemCase) => toOutcome(itemCase, context));
  const leading = outcomes.find((outcome) => outcome.state === state) ?? outcomes[0];
  const [itemName, ...keywords] = item[context.language];
  if (!leading || !itemName) throw new Error(`Incomplete item: ${item.id}`);
  return {
    ...leading,
    id: item.id,
    associationId: context.place.associationId,
    itemName,
    keywords,
    category: item.category,
    otherOutcomes: outcomes.filter((outcome) => outcome !== leading),
  };
}
