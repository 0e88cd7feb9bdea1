import moment from 'moment';

type Time = string | number;

/** "14:32", in the reader's zone. */
export function clockTime(time: Time): string {
  return moment(time).format('HH:mm');
}

function byRecency(
  time: Time,
  now: number,
  formats: { today: string; week: string; year: string; older: string },
): string {
  const then = moment(time);
  const daysAgo = moment(now).startOf('day').diff(then.clone().startOf('day'), 'days');
  if (daysAgo === 0) return then.format(formats.today);
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return then.format(formats.week);
  return then.format(then.isSame(now, 'year') ? formats.year : formats.older);
}

/** For a row: "14:32", "Yesterday", "Mon", "3 Feb", "3 Feb 2024". */
export function rowTime(time: Time, now = Date.now()): string {
  return byRecency(time, now, { today: 'HH:mm', week: 'ddd', year: 'D MMM', older: 'D MMM YYYY' });
}

/** For a day separator: "Today", "Yesterday", "Monday", "3 February", "3 February 2024". */
export function dayTitle(time: Time, now = Date.now()): string {
  return byRecency(time, now, { today: '[Today]', week: 'dddd', year: 'D MMMM', older: 'D MMMM YYYY' });
}

/** Runs over every message of a thread, for which moment is too slow. */
export function onSameDay(a: Time, b: Time): boolean {
  return new Date(a).setHours(0, 0, 0, 0) === new Date(b).setHours(0, 0, 0, 0);
}

export function nextMidnight(now: number): number {
  return moment(now).add(1, 'day').startOf('day').valueOf();
}
