import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import type { ActivityEntry, ActivitySummary } from '@/api/generated';
import { formatDate, formatTime } from '@/domain/dates';
import { SOURCE_DESCRIPTIONS, summarizeChange } from '@/domain/lineage/summary';
import type { TextSegment } from '@/domain/lineage/wordDiff';

export interface FeedItem {
  entry: ActivityEntry;
  /** Set on the first entry of a period. */
  periodLabel: string | null;
  timeLabel: string;
  isNew: boolean;
  /** True for the newest added recipe, which shows its cover large. */
  isFeatured: boolean;
}

/** What the reader has seen of a cookbook's activity. */
export interface ReadPosition {
  userId: string | undefined;
  /** The id of the newest entry at the last visit, or undefined before the first visit on this device. */
  lastSeenId: number | undefined;
}

export function isNewActivity(entry: ActivitySummary, { userId, lastSeenId }: ReadPosition): boolean {
  return lastSeenId !== undefined && entry.id > lastSeenId && entry.actor_id !== userId;
}

function formatTimeLabels(timestamp: string, now: Date): { period: string; time: string } {
  const elapsedDays = differenceInCalendarDays(now, timestamp);
  if (elapsedDays <= 0) return { period: 'Today', time: formatTime(timestamp) };
  if (elapsedDays < daysInWeek) return { period: 'This week', time: format(timestamp, 'EEE') };
  const period = format(timestamp, isSameYear(timestamp, now) ? 'MMMM' : 'MMMM yyyy');
  return { period, time: formatDate(timestamp, timestamp) };
}

/** entries must be newest first. */
export function buildFeedItems(entries: ActivityEntry[], readPosition: ReadPosition, now = new Date()): FeedItem[] {
  const featuredEntry = entries.find((entry) => entry.kind === 'added');
  let previousPeriod: string | undefined;
  return entries.map((entry) => {
    const { period, time } = formatTimeLabels(entry.created_at, now);
    const periodLabel = period === previousPeriod ? null : period;
    previousPeriod = period;
    const isNew = isNewActivity(entry, readPosition);
    return { entry, periodLabel, timeLabel: time, isNew, isFeatured: entry === featuredEntry };
  });
}

/** Returns what follows the time in a feed row: the source of an addition or the summary of an edit. */
export function summarizeActivity({ kind, source_kind, revision }: ActivityEntry): TextSegment[] {
  if (kind === 'added') return source_kind ? [{ text: SOURCE_DESCRIPTIONS[source_kind] }] : [];
  return revision
    ? summarizeChange(revision, { content: revision.snapshot, source_kind: source_kind ?? 'manual' })
    : [];
}
