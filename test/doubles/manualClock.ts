/** A clock that moves only when the test says so. */
export function manualClock(start = '2027-01-15T12:00:00.000Z') {
  let offset = Date.parse(start);
  let elapsed = 0;
  const timers = new Set<{ due: number; action: () => void }>();

  return {
    now: () => new Date(offset + elapsed).toISOString(),
    elapsed: () => elapsed,
    after(ms: number, action: () => void) {
      const timer = { due: elapsed + ms, action };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Lets time pass, running each timer when it is due. */
    advance(ms: number) {
      const end = elapsed + ms;
      for (;;) {
        const [next] = [...timers].filter(timer => timer.due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        timers.delete(next);
        elapsed = Math.max(elapsed, next.due);
        next.action();
      }
      elapsed = end;
    },
    /** Sets the time of day without any time passing. */
    jumpTo(instant: string) {
      offset = Date.parse(instant) - elapsed;
    },
  };
}
