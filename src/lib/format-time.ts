import { addDaysToDate, type Language, MINUTE, wallClockAt } from '@rideshare/rules';
import type { TFunction } from 'i18next';

/** An ISO instant, or milliseconds since the epoch. */
export type Instant = string | number;

export type TimeFormat = {
  /** "7:41 AM" */
  clock: (instant: Instant) => string;
  /** With the day unless it is today in the zone, and the zone's name if the device is elsewhere. */
  time: (instant: Instant) => string;
  /** Like `time`, but always with the full date. */
  dateTime: (instant: Instant) => string;
  window: (start: Instant, end: Instant) => string;
  /** Like `window`, but with its date on a line of its own, for large type. */
  windowHeading: (start: Instant, end: Instant) => string;
  windowSpoken: (start: Instant, end: Instant) => string;
  /** "January 8, 2027", from `YYYY-MM-DD`. */
  date: (date: string) => string;
  /** "Today", "Tomorrow" or "Fri, Jan 8", from `YYYY-MM-DD`. */
  day: (date: string) => string;
  minutes: (minutes: number) => string;
  minutesSpoken: (minutes: number) => string;
  ago: (instant: Instant, now?: number) => string;
  agoSpoken: (instant: Instant, now?: number) => string;
};

const STYLES = {
  clock: { hour: 'numeric', minute: '2-digit' },
  zonedClock: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  daySpoken: { weekday: 'long', month: 'long', day: 'numeric' },
  dayWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  date: { month: 'long', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

const formatters = new Map<string, Intl.DateTimeFormat>();

function msOf(instant: Instant): number {
  return new Date(instant).getTime();
}

export function timeFormat(
  t: TFunction,
  language: Language,
  timezone: string,
  now: number,
): TimeFormat {
  // Through Intl, because date-fns-tz formats wrongly inside the device's own DST gap.
  function write(style: Style, instant: Instant, timeZone = timezone): string {
    const key = `${language} ${timeZone} ${style}`;
    const formatter =
      formatters.get(key) ??
      new Intl.DateTimeFormat(`${language}-US`, { ...STYLES[style], timeZone });
    formatters.set(key, formatter);
    // Some engines put a narrow space before "AM", which the bundled font lacks.
    return formatter.format(msOf(instant)).replace(/\s/g, ' ');
  }

  const dateOf = (instant: Instant): string => wallClockAt(msOf(instant), timezone).date;

  /** Clocks are compared, not names: one timezone goes by several. */
  function zonedClock(instant: Instant): string {
    const device = new Date(instant);
    const { date, time } = wallClockAt(device.getTime(), timezone);
    const [hours, minutes] = time.split(':').map(Number);
    const isSameClock =
      device.getDate() === Number(date.slice(8)) &&
      device.getHours() === hours &&
      device.getMinutes() === minutes;
    return write(isSameClock ? 'clock' : 'zonedClock', instant);
  }

  function dated(clock: string, instant: Instant, known: Instant): string {
    return dateOf(instant) === dateOf(known) ? clock : `${write('day', instant)}, ${clock}`;
  }

  function datedSpoken(bareClock: string, instant: Instant, known: Instant): string {
    const clock = t('common.units.clockSpoken', { clock: bareClock, count: parseInt(bareClock) });
    if (dateOf(instant) === dateOf(known)) return clock;
    return t('common.units.datedSpoken', { day: write('daySpoken', instant), clock });
  }

  function ends(start: Instant, end: Instant, word: typeof dated): { start: string; end: string } {
    return {
      start: word(write('clock', start), start, now),
      end: word(zonedClock(end), end, start),
    };
  }

  /** A window often wraps, and must not do so before "AM". */
  function range(start: Instant, end: Instant): string {
    return t('common.units.range', ends(start, end, dated)).replace(/(:\d\d) /g, '$1\u00a0');
  }

  function duration(total: number, isSpoken: boolean): string {
    const hours = Math.floor(Math.round(total) / 60);
    const minutes = Math.round(total) % 60;
    const hoursText = isSpoken ? t('common.units.hours', { count: hours }) : `${hours} h`;
    const minutesText = isSpoken ? t('common.units.minutes', { count: minutes }) : `${minutes} min`;
    if (hours <= 0) return minutesText;
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function age(instant: Instant, at: number, isSpoken: boolean): string {
    const minutes = Math.floor((at - msOf(instant)) / MINUTE);
    if (minutes < 1) return t('common.units.justNow');
    return t('common.units.ago', { duration: duration(minutes, isSpoken) });
  }

  return {
    clock: (instant) => write('clock', instant),
    time: (instant) => dated(zonedClock(instant), instant, now),
    dateTime: (instant) => `${write('dayWithYear', instant)}, ${zonedClock(instant)}`,
    window: range,
    windowHeading: (start, end) => range(start, end).replace(/^([^:]+,) (?=\d+:)/, '$1\n'),
    windowSpoken: (start, end) => t('common.units.rangeSpoken', ends(start, end, datedSpoken)),
    // A bare date parses as midnight UTC.
    date: (date) => write('date', date, 'UTC'),
    day: (date) => {
      if (date === dateOf(now)) return t('common.units.today');
      if (date === addDaysToDate(dateOf(now), 1)) return t('common.units.tomorrow');
      return write('day', date, 'UTC');
    },
    minutes: (minutes) => duration(minutes, false),
    minutesSpoken: (minutes) => duration(minutes, true),
    ago: (instant, at = now) => age(instant, at, false),
    agoSpoken: (instant, at = now) => age(instant, at, true),
  };
}
