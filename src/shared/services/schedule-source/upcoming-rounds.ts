import type { IsoDate } from '@/shared/domain/dates';
import { foldText } from '@/shared/domain/text';

import type { Round } from './feed';

/** Made of what the round is, since the services' own ids change when they reload a calendar. */
function idOf({ date, streamId, name }: Round): string {
  return foldText(`${date} ${streamId} ${name?.nl ?? ''}`).replaceAll(' ', '-');
}

/** A truck that comes anyway outranks one that must be booked. */
function merge(first: Round, second: Round): Round {
  if (first.onRequest === second.onRequest) return { ...second, ...first };
  return first.onRequest ? second : first;
}

/** The rounds from today on, by date, each stream once a day. */
export function upcomingRounds(rounds: Round[], today: IsoDate): (Round & { id: string })[] {
  const byId = new Map<string, Round>();
  for (const round of rounds.filter(({ date }) => date >= today)) {
    const id = idOf(round);
    byId.set(id, merge(byId.get(id) ?? round, round));
  }
  return [...byId]
    .map(([id, round]) => ({ id, ...round }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}
