import { dayTitle, rowTime } from './time';

const NOW = new Date(2026, 2, 12, 0, 5).getTime();

test.each([
  [new Date(2026, 2, 12, 0, 1), '00:01', 'Today'],
  [new Date(2026, 2, 11, 23, 59), 'Yesterday', 'Yesterday'],
  [new Date(2026, 2, 6, 9, 0), 'Fri', 'Friday'],
  [new Date(2026, 2, 5, 9, 0), '5 Mar', '5 March'],
  [new Date(2025, 11, 31, 9, 0), '31 Dec 2025', '31 December 2025'],
])('%s reads as %s in a row and %s over a day', (time, inRow, overDay) => {
  expect([rowTime(time.toISOString(), NOW), dayTitle(time.toISOString(), NOW)]).toEqual([inRow, overDay]);
});
