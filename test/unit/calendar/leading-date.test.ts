import { leadingDate } from '@/shared/domain/schedule';

const day = (date, putOut) => ({ date, collections: [{ date, streamId: 'pmd', putOut }] });
const at = (time) => new Date(`2027-01-12T${time}:00+01:00`);

const TODAY = day('2027-01-12');
const TONIGHT = day('2027-01-12', { day: 'same-day', from: '18:00', until: '20:00' });
const TOMORROW = day('2027-01-13');
const BOOKED = { date: '2027-01-13', collections: [{ streamId: 'bulky', onRequest: true }] };
const FRIDAY = day('2027-01-15');

test.each([
  ['today, by day', [TODAY, TOMORROW], '17:59', '2027-01-12'],
  ['tomorrow, in the evening', [TODAY, TOMORROW], '19:00', '2027-01-13'],
  ['an evening round, while its window is open', [TONIGHT, TOMORROW], '19:00', '2027-01-12'],
  ['tomorrow, once that window has closed', [TONIGHT, TOMORROW], '20:00', '2027-01-13'],
  ['today, when nothing comes tomorrow', [TODAY, FRIDAY], '21:00', '2027-01-12'],
  ['the first date, when nothing comes today', [TOMORROW, FRIDAY], '21:00', '2027-01-13'],
  ['a regular round before one on request', [BOOKED, FRIDAY], '10:00', '2027-01-15'],
  ['a round on request, when there is no other', [BOOKED], '10:00', '2027-01-13'],
  ['nothing, without dates', [], '21:00', undefined],
])('the calendar leads with %s', (_, days, time, expected) => {
  expect(leadingDate(days, at(time))).toBe(expected);
});
