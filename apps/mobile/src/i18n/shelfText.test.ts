import { describeAge } from './shelfText';

const NOW = Date.parse('2027-01-08T09:00:00');

test.each([
  ['2027-01-08T09:05:00', 'Just now'],
  ['2027-01-08T08:59:30', 'Just now'],
  ['2027-01-08T08:58:00', '2 min ago'],
  ['2027-01-08T07:30:00', '1 hour ago'],
  ['2027-01-07T23:00:00', '10 hours ago'],
  ['2027-01-07T12:00:00', 'Yesterday'],
  ['2027-01-05T23:00:00', '3 days ago'],
  ['2026-12-24T12:00:00', '24 Dec 2026'],
])('describes the age of %s as "%s"', (time, expected) => {
  expect(describeAge(Date.parse(time), NOW)).toBe(expected);
});
