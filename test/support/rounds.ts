import { shiftDate } from '@/shared/domain/dates';

export const round = (date, streamId, extra = {}) => ({
  id: `${date}-${streamId}`,
  streetId: 'street',
  streamId,
  date,
  source: 'recycle',
  fetchedAt: '2027-01-12T09:00:00.000Z',
  ...extra,
});

export const weekly = (firstDate, streamId, weeks, extra = {}) =>
  Array.from({ length: weeks }, (_, week) =>
    round(shiftDate(firstDate, week * 7), streamId, extra),
  );

export const byDate = (...lists) => lists.flat().sort((a, b) => a.date.localeCompare(b.date));

export const SAME_EVENING = { putOut: { day: 'same-day', from: '18:00', until: '20:00' } };
