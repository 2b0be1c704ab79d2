import type { CategoryId } from '../categories';
import type { Localized } from '../text';

export const ITEM_STATES = [
  'empty',
  'filled',
  'clean',
  'soiled',
  'safety-cap',
  'no-safety-cap',
  'deposit',
  'no-deposit',
  'usable',
  'broken',
  'small',
  'large',
  'electric',
  'manual',
  'plastic',
  'glass',
  'metal',
  'wood',
  'paper',
  'ceramic',
  'fabric',
  'natural',
  'synthetic',
] as const;

export type ItemState = (typeof ITEM_STATES)[number];

/** An item as its category's file holds it. The first term of a language is its name. */
export interface StoredItem extends Localized<string[]> {
  id: string;
  /** An advice id, or one for each state; the first leads when the state is not known. */
  advice: string | Partial<Record<ItemState, string>>;
  /** Dangerous in a bag in its leading state. */
  hazard?: boolean;
}

export interface GuideItem extends StoredItem {
  category: CategoryId;
}

export interface ItemCase {
  state?: ItemState;
  adviceId: string;
}

/** The item's cases, the leading one first. */
export function casesOf({ advice }: StoredItem): ItemCase[] {
  if (typeof advice === 'string') return [{ adviceId: advice }];
  return Object.entries(advice).map(([state, adviceId]) => ({
    state: state as ItemState,
    adviceId,
  }));
}
