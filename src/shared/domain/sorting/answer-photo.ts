import { findItem } from '../guide';
import { isBag } from '../search';
import type { SortStreamId } from '../streams';
import type { Classification } from './classification';
import { MAX_QUERY_LENGTH, searchGuide } from './search-guide';
import type { GuideContext, SortRule } from './sort-rule';

const MIN_SURE_CONFIDENCE = 0.6;
const OPTION_COUNT = 3;
const FALLBACK_OPTIONS: readonly SortStreamId[] = ['park', 'residual', 'pmd'];

export interface PhotoAnswer {
  verdict: 'sure' | 'unsure';
  itemName: string;
  streamId: SortStreamId;
  confidence: number;
  /** The guide's rule for a sure answer. Without one, the stream is only the helper's suggestion. */
  rule?: SortRule;
  /** Three different streams, the likeliest first. */
  options: SortStreamId[];
}

function isHazard(rule: SortRule | undefined): boolean {
  // The nearest rule for a "phone stand" is the phone's, which says nothing of the stand.
  if (!rule || rule.streamId === 'electronics' || isBag(rule.streamId)) return false;
  return findItem(rule.id)?.hazard ?? false;
}

export function answerPhoto(classification: Classification, context: GuideContext): PhotoAnswer {
  const { itemName, confidence, alternatives } = classification;
  const searchTerm = classification.searchTerm.trim().slice(0, MAX_QUERY_LENGTH);
  const { verdict, rules } = searchGuide(searchTerm, context, 'en');
  const isConfident = searchTerm !== '' && confidence >= MIN_SURE_CONFIDENCE;
  const [nearest] = rules;
  const rule = isConfident && verdict === 'sure' ? nearest : undefined;
  // The helper's word alone never sends what may be a hazard to a bag.
  const warning =
    !rule && isBag(classification.streamId) && isHazard(nearest) ? nearest : undefined;
  const { streamId } = rule ?? warning ?? classification;
  const options = new Set([
    streamId,
    classification.streamId,
    ...alternatives,
    ...rules.map((found) => found.streamId),
    ...FALLBACK_OPTIONS,
  ]);
  return {
    verdict: isConfident && !warning ? 'sure' : 'unsure',
    itemName,
    streamId,
    confidence,
    rule,
    options: [...options].slice(0, OPTION_COUNT),
  };
}
