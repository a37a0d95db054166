import { buildInviteMessage, formatTimeLeft, parseInviteInput, parseInviteLink } from '@/domain/cookbooks/invites';

const CODE = 'K7MP4XQ2';
const INVITE_URL = `https://kinspoon.example/join/${CODE}`;

test.each([
  CODE,
  ' k7mp 4xq2\n',
  'K7MP-4XQ2',
  'K7MP–4XQ2',
  'K7MP\u00a04XQ2',
  'Ｋ７ＭＰ４ＸＱ２',
  `${INVITE_URL}?utm_source=chat`,
  'kinspoon://invite/k7mp4xq2',
  buildInviteMessage('Moretti Family', { code: CODE, url: INVITE_URL }),
])('%j is read as the code', (text) => {
  expect(parseInviteInput(text)).toBe(CODE);
});

test.each(['', 'K7MP4XQ', 'K7MP4XQ22', '../../me', `${INVITE_URL}2`])('%j is not a code', (text) => {
  expect(parseInviteInput(text)).toBeNull();
});

test('a deep link to anything else is not an invite', () => {
  expect(parseInviteLink('kinspoon://expo-sharing')).toBeNull();
});

test.each([
  ['2027-01-16T11:59:00Z', '7 days'],
  ['2027-01-10T13:00:00Z', '1 day'],
  ['2027-01-09T17:30:00Z', '5 hours'],
  ['2027-01-09T12:10:00Z', 'less than an hour'],
])('a deadline of %s leaves %s', (deadline, expected) => {
  expect(formatTimeLeft(deadline, new Date('2027-01-09T12:00:00Z'))).toBe(expected);
});
