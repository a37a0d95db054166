import type { ActivityEntry } from '@/api/generated';
import { buildFeedItems } from '@/domain/cookbooks/activity';

const NOW = new Date('2027-01-09T12:00:00');

function buildEntry(id: number, actorId: string, kind: ActivityEntry['kind'], createdAt: string): ActivityEntry {
  return {
    id,
    kind,
    actor_id: actorId,
    created_at: createdAt,
    recipe_id: null,
    recipe_title: null,
    source_kind: null,
    revision: null,
  };
}

const entries = [
  buildEntry(5, 'marco', 'edited', '2027-01-09T08:36:00'),
  buildEntry(4, 'anna', 'added', '2027-01-08T10:00:00'),
  buildEntry(3, 'marco', 'added', '2027-01-05T10:00:00'),
  buildEntry(2, 'marco', 'edited', '2027-01-02T10:00:00'),
  buildEntry(1, 'marco', 'joined', '2026-12-27T10:00:00'),
];

function buildFeed(lastSeenId?: number) {
  return buildFeedItems(entries, { userId: 'anna', lastSeenId }, NOW);
}

test('the first entry of each period carries its label', () => {
  expect(buildFeed().map((item) => item.periodLabel)).toEqual(['Today', 'This week', null, 'January', 'December 2026']);
});

test('a time is as precise as its period needs', () => {
  expect(buildFeed().map((item) => item.timeLabel)).toEqual(['8:36 AM', 'Fri', 'Tue', 'Jan 2', 'Dec 27']);
});

test("other members' entries since the last visit are new", () => {
  expect(buildFeed(2).map((item) => item.isNew)).toEqual([true, false, true, false, false]);
});

test('nothing is new on the first visit', () => {
  expect(buildFeed().some((item) => item.isNew)).toBe(false);
});

test('only the newest addition is featured', () => {
  expect(buildFeed().map((item) => item.isFeatured)).toEqual([false, true, false, false, false]);
});
