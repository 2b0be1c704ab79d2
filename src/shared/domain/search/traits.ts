import type { ItemState } from '../guide';
import type { SortStreamId } from '../streams';
import { meaningOf, type Trait } from './lexicon';
import type { Entry } from './search-index';
import { tokenize } from './stem';

const MATERIALS: readonly Trait[] = [
  'plastic',
  'glass',
  'metal',
  'wood',
  'paper',
  'ceramic',
  'fabric',
];

/** Of several states named, these win: an empty bottle with a safety cap is hazardous. */
const DECISIVE_STATES: readonly ItemState[] = [
  'safety-cap',
  'filled',
  'electric',
  'soiled',
  'deposit',
];

/** The general item that takes over when a trait bars an item from its usual stream. */
const TAKEOVERS: Partial<Record<Trait, Partial<Record<SortStreamId, string>>>> = {
  'safety-cap': { pmd: 'safety-cap-pack', glass: 'safety-cap-pack', residual: 'safety-cap-pack' },
  oversize: { pmd: 'large-plastic-drum' },
  compostable: { pmd: 'compostable-packaging' },
  soiled: { paper: 'greasy-paper', textile: 'soiled-textile' },
  deposit: { glass: 'deposit-bottle' },
  plastic: { glass: 'plastic-packaging' },
  metal: { residual: 'scrap-iron', bulky: 'scrap-iron' },
  wood: { bulky: 'timber' },
};
const ANY_APPLIANCE = 'electrical-appliance';
const TAKES_APPLIANCES: readonly SortStreamId[] = [
  'electronics',
  'batteries',
  'hazardous',
  'specialist',
];

/** The streams that an item is unlikely to stay in once it has the trait. */
const CLASHES: Partial<Record<Trait, readonly SortStreamId[]>> = {
  plastic: ['paper', 'organic', 'garden', 'textile', 'rubble', 'bulky'],
  glass: ['pmd', 'residual', 'paper', 'organic', 'garden', 'textile', 'rubble'],
  metal: ['paper', 'glass', 'organic', 'garden', 'textile', 'rubble'],
  wood: ['pmd', 'paper', 'glass', 'organic', 'textile', 'rubble', 'electronics'],
  paper: [
    'pmd',
    'residual',
    'glass',
    'organic',
    'garden',
    'textile',
    'rubble',
    'bulky',
    'park',
    'electronics',
    'deposit',
    'reuse',
  ],
  ceramic: ['pmd', 'residual', 'paper', 'glass', 'organic', 'garden', 'textile', 'bulky'],
  fabric: ['pmd', 'paper', 'glass', 'organic', 'garden', 'rubble', 'park'],
  synthetic: ['paper', 'organic', 'garden'],
  filled: ['pmd', 'paper', 'glass'],
  deposit: ['pmd', 'park'],
  broken: ['reuse', 'deposit'],
  large: ['residual'],
};

export function isMaterial(trait: Trait | undefined): boolean {
  return trait !== undefined && MATERIALS.includes(trait);
}

export function stateNamed({ states }: Entry, traits: readonly Trait[]): ItemState | undefined {
  const named = states.filter((state) => traits.includes(state));
  return DECISIVE_STATES.find((state) => named.includes(state)) ?? named[0];
}

/** Whether the guide already allows for the trait, as a state or as the item's own material. */
export function allowsFor({ states, terms }: Entry, trait: Trait): boolean {
  if (states.some((state) => state === trait)) return true;
  const isNamedIn = (text: string): boolean =>
    tokenize(text).some((token) => meaningOf(token)?.trait === trait);
  return isMaterial(trait) && !states.some(isMaterial) && terms.some(({ text }) => isNamedIn(text));
}

export function takeoverId(trait: Trait, streamId: SortStreamId): string | undefined {
  if (trait === 'electric') return TAKES_APPLIANCES.includes(streamId) ? undefined : ANY_APPLIANCE;
  return TAKEOVERS[trait]?.[streamId];
}

export function clashes(trait: Trait, streamId: SortStreamId): boolean {
  return CLASHES[trait]?.includes(streamId) ?? false;
}
