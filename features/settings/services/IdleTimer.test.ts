import { manualClock } from '@/test/doubles/manualClock';
import { IdleTimer } from './IdleTimer';

function idleMinute() {
  const clock = manualClock('2027-01-15T12:00:00Z');
  const onIdle = jest.fn();
  return { clock, onIdle, timer: new IdleTimer(clock, 60_000, onIdle) };
}

test('the limit counts from the last touch', () => {
  const { clock, onIdle, timer } = idleMinute();
  clock.advance(59_000);
  timer.touch();
  clock.advance(59_999);
  expect(onIdle).not.toHaveBeenCalled();
  clock.advance(1);
  expect(onIdle).toHaveBeenCalledTimes(1);
});

test('a device that slept past the limit is idle on waking', () => {
  const { clock, onIdle, timer } = idleMinute();
  clock.jumpTo('2027-01-15T13:00:00Z');
  timer.check();
  expect(onIdle).toHaveBeenCalledTimes(1);
});

test('setting the clock back does not put the lock off', () => {
  const { clock, onIdle } = idleMinute();
  clock.jumpTo('2020-01-01T00:00:00Z');
  clock.advance(60_000);
  expect(onIdle).toHaveBeenCalledTimes(1);
});
