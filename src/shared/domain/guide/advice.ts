import { getAssociation, type Place, type Region } from '../address';
import type { SortStreamId } from '../streams';
import type { Localized } from '../text';
import { ADVICE_FILES } from './advice-files';
import { lazy } from './lazy';

/** Whose rule it is. */
export type RuleScope = 'national' | 'region' | 'association' | 'municipality';

interface Ruling {
  stream: SortStreamId;
  note: Localized;
  checkLocally?: boolean;
}

/** Names exactly one kind of area. */
export interface Local {
  regions?: Region[];
  associations?: string[];
  municipalities?: string[];
}

interface Advice extends Ruling {
  overrides?: (Ruling & Local)[];
}

const adviceById = lazy(() => Object.assign({}, ...ADVICE_FILES) as Record<string, Advice>);

/** Of the entries that cover a place, the one for the smallest area. */
export function mostLocal<Entry extends Local>(
  entries: readonly Entry[],
  { municipalityId, associationId }: Place,
): (Entry & { scope: RuleScope }) | undefined {
  const municipal = entries.find((entry) => entry.municipalities?.includes(municipalityId));
  if (municipal) return { ...municipal, scope: 'municipality' };
  const associated = entries.find((entry) => entry.associations?.includes(associationId));
  if (associated) return { ...associated, scope: 'association' };
  const regional = entries.find((entry) =>
    entry.regions?.includes(getAssociation(associationId).region),
  );
  return regional && { ...regional, scope: 'region' };
}

export function resolveAdvice(id: string, place: Place): Ruling & { scope: RuleScope } {
  const advice = adviceById()[id];
  if (!advice) throw new Error(`Unknown advice: ${id}`);
  return mostLocal(advice.overrides ?? [], place) ?? { ...advice, scope: 'national' };
}
