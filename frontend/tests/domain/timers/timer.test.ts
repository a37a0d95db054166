import {
  addMinute,
  createTimer,
  findNextTimer,
  finishIfExpired,
  formatCountdown,
  getRemainingSeconds,
  togglePause,
} from '@/domain/timers/timer';

const MINUTE_MS = 60_000;
const timer = createTimer('tea', { label: 'Steep', seconds: 300, step: null }, 0);

test('a resumed timer continues from where it was paused', () => {
  const resumedTimer = togglePause(togglePause(timer, MINUTE_MS), 60 * MINUTE_MS);
  expect(getRemainingSeconds(resumedTimer, 61 * MINUTE_MS)).toBe(180);
});

test('adding a minute keeps a paused timer paused', () => {
  expect(addMinute(togglePause(timer, 0), MINUTE_MS)).toMatchObject({ state: 'paused', remainingMs: 6 * MINUTE_MS });
});

test('adding a minute to a finished timer runs it for one minute from now', () => {
  const now = 20 * MINUTE_MS;
  expect(addMinute(finishIfExpired(timer, now), now)).toMatchObject({ state: 'running', endsAt: now + MINUTE_MS });
});

test('a paused timer does not expire', () => {
  expect(finishIfExpired(togglePause(timer, 0), 60 * MINUTE_MS).state).toBe('paused');
});

test('the next timer is the running one that ends first', () => {
  const laterTimer = { ...timer, endsAt: 9 * MINUTE_MS };
  expect(findNextTimer([togglePause(timer, 4 * MINUTE_MS), laterTimer, timer])).toBe(timer);
});

test.each([
  [0, '0:00'],
  [768, '12:48'],
  [3909, '1:05:09'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
