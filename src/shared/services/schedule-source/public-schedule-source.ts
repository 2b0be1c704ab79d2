import type { Place } from '@/shared/domain/address';

import { type HttpClient, withSignal } from '../http';
import { ServiceError } from '../service-error';
import { brusselsFeed } from './brussels/brussels.api';
import type { Feed } from './feed';
import { limburgFeed } from './limburg/limburg.api';
import { recycleFeed } from './recycle/recycle-calendar.api';
import { resolveSchedule } from './resolve-schedule';
import {
  MAX_STREET_QUERY_LENGTH,
  MIN_STREET_QUERY_LENGTH,
  type ScheduleSource,
} from './schedule-source';
import { requireAreaIds, searchAreas, withoutRepeats } from './street-search';

const OWN_FEEDS: Partial<Record<string, Feed>> = {
  'bruxelles-proprete': brusselsFeed,
  'limburg-net': limburgFeed,
};

const feedFor = ({ associationId }: Place): Feed => OWN_FEEDS[associationId] ?? recycleFeed;

export function createPublicScheduleSource(client: HttpClient): ScheduleSource {
  // Spares the service a look-up at each keystroke.
  const areaIdsByPlace = new Map<string, string[]>();

  return {
    async searchStreets(place, query, signal) {
      const typed = query.trim();
      if (typed.length < MIN_STREET_QUERY_LENGTH) return [];
      if (typed.length > MAX_STREET_QUERY_LENGTH) {
        const limit = `A street name has at most ${MAX_STREET_QUERY_LENGTH} characters`;
        throw new ServiceError('street-not-found', limit);
      }

      const http = withSignal(client, signal);
      const feed = feedFor(place);
      const key = [feed.source, place.municipalityId, place.postcode].join();
      const areaIds = areaIdsByPlace.get(key) ?? (await requireAreaIds(http, feed, place));
      areaIdsByPlace.set(key, areaIds);
      return withoutRepeats(await searchAreas(http, feed, areaIds, typed));
    },

    fetchSchedule(address, now, signal) {
      // A refresh may find that the ids have changed, after which the user searches again.
      areaIdsByPlace.clear();
      return resolveSchedule(withSignal(client, signal), feedFor(address), address, now);
    },
  };
}
