const START = Date.parse('2027-01-10T09:00:00Z');

/** A lipstick, unless told otherwise, sorted `seconds` after a Sunday morning. */
export const sortAt = (seconds, changes = {}) => ({
  id: `sort-${seconds}`,
  createdAt: new Date(START + seconds * 1000).toISOString(),
  itemName: 'Lipstick',
  streamId: 'residual',
  category: 'cosmetics',
  confidence: 1,
  source: 'search',
  ...changes,
});

/** Lipsticks, an hour apart. */
export const lipsticks = (count) => Array.from({ length: count }, (_, hour) => sortAt(hour * 3600));
