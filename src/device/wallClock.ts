const DAY_MINUTES = 24 * 60;

/**
 * A date whose local fields show the device's clock. Hermes' `Date` keeps the time zone in which the app started,
 * also after the driver has crossed into another, while its `Intl` asks the device.
 */
export function wallClock(now: Date): Date {
  const text = now.toLocaleTimeString('en-GB', { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const shown = /^(\d\d):(\d\d)$/.exec(text);
  if (!shown) return now;
  const ahead = (Number(shown[1]) - now.getHours()) * 60 + Number(shown[2]) - now.getMinutes();
  const wall = new Date(now);
  wall.setMinutes(now.getMinutes() + ahead - DAY_MINUTES * Math.round(ahead / DAY_MINUTES));
  return wall;
}
