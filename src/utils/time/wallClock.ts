import moment from 'moment-timezone';

/** A time as a clock on the wall shows it, with no zone: `2027-10-30T23:00`. */
export type WallClock = string;

const FORMAT = 'YYYY-MM-DDTHH:mm';

export const toWallClock = (time: string | number, timezone: string): WallClock =>
  moment.tz(time, timezone).format(FORMAT);

/** The instant, or null for a time that daylight saving skips. A repeated time is the first. */
export function fromWallClock(wallClock: WallClock, timezone: string): string | null {
  const time = moment.tz(wallClock, FORMAT, true, timezone);
  return time.format(FORMAT) === wallClock ? time.toISOString() : null;
}

export const isWallClock = (text: string): boolean => moment.utc(text, FORMAT, true).isValid();

/** For formatters and pickers that are set to UTC, which keeps the phone's own zone out of it. */
export const asUtcDate = (wallClock: WallClock): Date => new Date(`${wallClock}:00Z`);
