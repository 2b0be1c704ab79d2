import type { StreamId } from '@/shared/domain/streams';
import { foldText, type Localized } from '@/shared/domain/text';

import type { Round } from './feed';

export type RoundKind = Pick<Round, 'streamId' | 'name' | 'onRequest'>;

// The first hit wins: "grof huisvuil" is bulky, and "groente-, fruit- en tuinafval" is organic.
const KEYWORDS: [StreamId, RegExp][] = [
  ['christmas-tree', /kerstbo|sapin|christmas/],
  ['bulky', /grof|groot huisvuil|encombrant/],
  ['organic', /gft|groente|keuken|organi|voedings|food/],
  ['garden', /snoei|takken|tuinafval|groenafval|dechets verts|green waste|pruning/],
  ['pmd', /pmd|pmc|pmk/],
  ['paper', /papier|paper|karton/],
  ['glass', /glas|verre/],
  ['textile', /textiel|textile/],
  ['residual', /restafval|huisvuil|residu|ordures menageres|household waste|\bomb\b/],
];

const ON_REQUEST =
  /\b(?:(?:op|na) (?:aanvraag|afroep|afspraak)|sur (?:demande|appel|inscription|rendez vous|reservation)|on (?:request|demand))\b/;

const wordsOf = (name?: Localized): string => foldText(Object.values(name ?? {}).join(' '));

export function streamNamed(name?: Localized): StreamId | undefined {
  const words = wordsOf(name);
  return KEYWORDS.find(([, keywords]) => keywords.test(words))?.[0];
}

/** What a service's name says about a round. One that fits no stream keeps that name. */
export function kindNamed(name?: Localized, streamId = streamNamed(name) ?? 'other'): RoundKind {
  return {
    streamId,
    ...(streamId === 'other' && name && { name }),
    ...(ON_REQUEST.test(wordsOf(name)) && { onRequest: true }),
  };
}
