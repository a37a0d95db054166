import { differenceInHours } from 'date-fns';
import { formatCount } from '@/domain/formatting';

export const MAX_MEMBER_COUNT = 20;

const CODE_PATTERN = /^[0-9A-Z]{8}$/;
/** Matches the web link (/join/CODE) and the deep link (/invite/CODE), also inside a pasted message. */
const LINK_PATTERN = /\/(?:join|invite)\/([0-9a-z]{4}-?[0-9a-z]{4})(?![0-9a-z])/i;

function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\-‐-―]/g, '')
    .toUpperCase();
}

/** Returns the code of the invite link in text, or null if there is none. */
export function parseInviteLink(text: string): string | null {
  const code = LINK_PATTERN.exec(text)?.[1];
  return code ? normalizeCode(code) : null;
}

/** Accepts a code in any letter case, with spaces or dashes, or a text that contains an invite link. */
export function parseInviteInput(text: string): string | null {
  const code = parseInviteLink(text) ?? normalizeCode(text);
  return CODE_PATTERN.test(code) ? code : null;
}

/** "K7MP 4XQ2" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** "7 days", "5 hours" or "less than an hour" */
export function formatTimeLeft(deadline: string, now: number | Date = Date.now()): string {
  const hourCount = differenceInHours(deadline, now);
  if (hourCount < 1) return 'less than an hour';
  return hourCount < 24 ? formatCount(hourCount, 'hour') : formatCount(Math.round(hourCount / 24), 'day');
}

export function buildInviteMessage(cookbookName: string, { code, url }: { code: string; url: string }): string {
  return `Join our cookbook "${cookbookName}" on Kinspoon: ${url}\n\nOr enter the code ${formatInviteCode(code)} in the app.`;
}
