import * as fc from 'fast-check';

import { searchTerms } from '@/shared/services/schedule-source/street-name';
import { upcomingRounds } from '@/shared/services/schedule-source/upcoming-rounds';

const SEEDED = { seed: 1030, numRuns: 300 };

test('any typed text gives at most four search terms, none short or with a dot', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."aelsÉç .'’-1"), maxLength: 40, size: 'max' });

  fc.assert(
    fc.property(typed, (text) => {
      const terms = searchTerms(text);
      expect(terms.length).toBeLessThanOrEqual(4);
      for (const term of terms) expect(term).toMatch(/^[^.]{3,}$/);
    }),
    SEEDED,
  );
});

test('each coming truck is listed once, in order, and needs booking only if all its rounds do', () => {
  const today = '2027-03-01';
  const round = fc.record(
    {
      date: fc.constantFrom('2027-02-28', today, '2027-03-02', '2027-10-01'),
      streamId: fc.constantFrom('pmd', 'garden', 'bulky'),
      onRequest: fc.constant(true),
    },
    { requiredKeys: ['date', 'streamId'] },
  );
  const labels = (rounds) => rounds.map(({ date, streamId }) => `${date} ${streamId}`);
  const distinct = (rounds) => [...new Set(labels(rounds))].sort();
  const unbooked = (rounds) => rounds.filter(({ onRequest }) => !onRequest);

  fc.assert(
    fc.property(fc.array(round), (rounds) => {
      const coming = rounds.filter(({ date }) => date >= today);
      const listed = upcomingRounds(rounds, today);
      expect(labels(listed)).toEqual(distinct(coming));
      expect(labels(unbooked(listed))).toEqual(distinct(unbooked(coming)));
    }),
    SEEDED,
  );
});
