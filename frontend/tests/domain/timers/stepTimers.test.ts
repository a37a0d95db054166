import type { Step } from '@/api/generated';
import { findDurations } from '@/domain/timers/durations';
import { getStepTimers } from '@/domain/timers/stepTimers';
import { buildRecipe, buildStep } from '../../support/factories';

function describeTimers(step: Partial<Step>): string[] {
  return getStepTimers(buildRecipe({ steps: [buildStep(step)] }), 0).map(({ label, seconds }) => `${label} ${seconds}`);
}

test.each([
  ['Roast for 20 to 25 minutes.', [1200]],
  ['Bake 35–40 mins, then rest 5 more minutes.', [2100, 300]],
  ['Braise for 1 1/2 hours.', [5400]],
  ['Braise for 2½-3 hrs.', [9000]],
  ['Chill for an hour and a half.', [5400]],
  ['Soak for half an hour.', [1800]],
  ['Cook for 1 hour and 15 minutes.', [4500]],
  ['Bake 1 hour 20 minutes to 1 hour 30 minutes.', [4800]],
  ['Chill for 30 minutes, or up to 2 hours.', [1800]],
  ['Steam for twenty-five minutes.', [1500]],
  ['Stir for another minute.', [60]],
  ['Pulse for 30 seconds.', [30]],
  ['In a second bowl, mix 2 minced shallots with 3 ham slices at 180°C.', []],
  ['Age for 500 hours.', []],
])('finds the durations in "%s"', (text, expectedSeconds) => {
  expect(findDurations(text).map(({ seconds }) => seconds)).toEqual(expectedSeconds);
});

test.each([
  ['Boil the sheets for 8 minutes while you mix the filling.', ['Boil 480']],
  ['Cook, stirring, until golden brown, about 5 minutes.', ['Cook 300']],
  ['Beat the butter and brown sugar for 3 minutes.', ['Beat 180']],
  ['Sauté for 2 minutes, then simmer for 10 minutes.', ['Saute 120', 'Simmer 600']],
  ['Fry for 2 minutes, turn, and fry for 2 minutes.', ['Fry 120']],
  ['Give it 5 minutes.', ['Step 1 300']],
])('names the timers of "%s"', (text, expected) => {
  expect(describeTimers({ text })).toEqual(expected);
});

test('offers the timer_seconds of a step whose text has no duration', () => {
  expect(describeTimers({ text: 'Soften the onion, then brown the beef.', timer_seconds: 600 })).toEqual(['Brown 600']);
});

test('offers one timer when timer_seconds repeats the text', () => {
  expect(describeTimers({ text: 'Bake for 10 minutes, then cool.', timer_seconds: 600 })).toEqual(['Bake 600']);
});
