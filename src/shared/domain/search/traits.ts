import type { ItemState } from '../guide';
import { SORT_STREAM_IDS, type SortStreamId } from '../streams';
import type { Trait } from './lexicon';

const MATERIALS: readonly Trait[] = [
  'plastic',
  'glass',
  'metal',
  'wood',
  'paper',
  'ceramic',
  'fabric',
];

export const OPPOSITES: Partial<Record<Trait, Trait>> = {
  empty: 'filled',
  clean: 'soiled',
  soiled: 'clean',
  'safety-cap': 'no-safety-cap',
  deposit: 'no-deposit',
  usable: 'broken',
  broken: 'usable',
  electric: 'manual',
};

/** Of several states named, these win: an empty bottle with a safety cap is hazardous. */
const DECISIVE_STATES: readonly ItemState[] = [
  'safety-cap',
  'filled',
  'electric',
  'soiled',
  'deposit',
];

function allBut(streamId: SortStreamId): SortStreamId[] {
  return SORT_STREAM_IDS.filter((id) => id !== streamId);
}

/** A trait that bars an item from its usual stream hands it to a general item. The first wins. */
const TAKEOVERS: readonly { trait: Trait; from: SortStreamId[]; itemId: string }[] = [
  { trait: 'electric', from: allBut('electronics'), itemId: 'electrical-appliance' },
  { trait: 'outer-film', from: allBut('pmd'), itemId: 'plastic-film' },
  { trait: 'safety-cap', from: ['pmd', 'glass', 'residual'], itemId: 'safety-cap-pack' },
  { trait: 'deposit', from: ['glass'], itemId: 'deposit-bottle' },
  { trait: 'oversize', from: ['pmd'], itemId: 'large-plastic-drum' },
  { trait: 'compostable', from: ['pmd'], itemId: 'compostable-packaging' },
  { trait: 'soiled', from: ['paper'], itemId: 'greasy-paper' },
  { trait: 'soiled', from: ['textile'], itemId: 'soiled-textile' },
  { trait: 'gas-fired', from: ['electronics'], itemId: 'gas-appliance' },
  { trait: 'plastic', from: ['glass'], itemId: 'plastic-packaging' },
  { trait: 'metal', from: ['residual', 'bulky'], itemId: 'scrap-iron' },
  { trait: 'wood', from: ['bulky'], itemId: 'timber' },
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
  fabric: ['pmd', 'residual', 'paper', 'glass', 'organic', 'garden', 'rubble', 'park'],
  synthetic: ['paper', 'organic', 'garden'],
  filled: ['pmd', 'paper', 'glass'],
  deposit: ['pmd', 'park'],
  broken: ['reuse', 'deposit'],
  large: ['residual'],
  manual: ['electronics'],
};

export function isMaterial(trait: Trait | undefined): boolean {
  return trait !== undefined && MATERIALS.includes(trait);
}

/** The state that the traits name, else the first that they do not rule out ("sans piles"). */
export function stateNamed(
  states: readonly ItemState[],
  traits: readonly Trait[],
): ItemState | undefined {
  const named = states.filter((state) => traits.includes(state));
  const possible = states.filter((state) => !traits.some((trait) => trait === OPPOSITES[state]));
  const remaining = possible.length < states.length ? possible[0] : undefined;
  return DECISIVE_STATES.find((state) => named.includes(state)) ?? named[0] ?? remaining;
}

/** The general item whose answer the traits put before the item's own, if any. */
export function takeoverId(traits: readonly Trait[], streamId: SortStreamId): string | undefined {
  return TAKEOVERS.find(({ trait, from }) => traits.includes(trait) && from.includes(streamId))
    ?.itemId;
}

export function clashes(trait: Trait, streamId: SortStreamId): boolean {
  return CLASHES[trait]?.includes(streamId) ?? false;
}
