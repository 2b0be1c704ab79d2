import { municipalitiesWithPostcode, placeIn } from '@/shared/domain/address';
import { createPublicScheduleSource } from '@/shared/services/schedule-source/public-schedule-source';

import { serveHttps } from './https-server';

/** A Monday. */
export const NOW = new Date('2027-03-01T10:00:00Z');

export const datedStreams = ({ collections }) =>
  collections.map(({ date, streamId }) => `${date} ${streamId}`);

/** The production schedule source for a household, against a local server. */
export function callFeedFor(household) {
  const server = serveHttps();
  const placeAt = (postcode) => placeIn(municipalitiesWithPostcode(postcode)[0], postcode);
  let source;

  beforeEach(() => {
    source = createPublicScheduleSource(server.http);
  });

  return {
    server,
    search: (typed, postcode = household.postcode) =>
      source.searchStreets(placeAt(postcode), typed),
    refresh: (changes = {}, now = NOW, signal) =>
      source.fetchSchedule(
        { ...placeAt(household.postcode), ...household, ...changes },
        now,
        signal,
      ),
  };
}
