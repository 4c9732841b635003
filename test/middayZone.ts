const hoursBehind = new Date().getUTCHours() - 12;

/** A time zone in which it is now about noon, so that its day cannot end during a test. */
export const MIDDAY_ZONE = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
