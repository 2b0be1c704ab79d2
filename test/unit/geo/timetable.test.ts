import { openingStatus } from '@/shared/domain/geo';

const onTuesdays = (...slots) => [[], slots, [], [], [], [], []];

const timetable = {
  periods: [
    {
      firstDay: '2027-01-01',
      lastDay: '2027-12-28',
      week: onTuesdays({ from: '09:00', until: '12:00' }, { from: '13:00', until: '17:00' }),
    },
    {
      firstDay: '2027-07-01',
      lastDay: '2027-08-31',
      week: onTuesdays({ from: '07:00', until: '14:00' }),
    },
  ],
  exceptions: [{ date: '2027-01-19', slots: [] }],
};

test.each([
  ['just after midnight in Belgium', '2027-01-11T23:05Z', { state: 'opens-later', time: '09:00' }],
  ['at opening time', '2027-01-12T09:00+01:00', { state: 'open', time: '12:00' }],
  ['at lunch', '2027-01-12T12:00+01:00', { state: 'opens-later', time: '13:00' }],
  ['at closing time', '2027-01-12T17:00+01:00', { state: 'closed' }],
  ['on a day without hours', '2027-01-13T10:00+01:00', { state: 'closed' }],
  ['on a holiday', '2027-01-19T10:00+01:00', { state: 'closed' }],
  ['during summer hours', '2027-07-06T05:00Z', { state: 'open', time: '14:00' }],
  ["on a period's last day", '2027-12-28T16:00+01:00', { state: 'open', time: '17:00' }],
  ['beyond the timetable', '2028-01-04T10:00+01:00', undefined],
])('the status %s', (_moment, now, status) => {
  expect(openingStatus(timetable, new Date(now))).toEqual(status);
});
