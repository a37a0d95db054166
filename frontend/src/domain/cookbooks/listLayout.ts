import type { Cookbook } from '@/api/generated';

export const PERSONAL_COLUMN_COUNT = 2;

export type CookbookListItem =
  | { type: 'label'; key: string; label: string }
  | { type: 'familyPrompt'; key: string }
  | { type: Cookbook['kind']; key: string; cookbooks: Cookbook[] };

function buildRows(allCookbooks: Cookbook[], kind: Cookbook['kind'], columnCount: number): CookbookListItem[] {
  const cookbooks = allCookbooks.filter((cookbook) => cookbook.kind === kind);
  return cookbooks.flatMap(({ id }, index) =>
    index % columnCount === 0 ? [{ type: kind, key: id, cookbooks: cookbooks.slice(index, index + columnCount) }] : [],
  );
}

/** Arranges the Cookbooks tab as a flat list: Family Cookbooks one to a row, then personal ones in columns. */
export function buildCookbookList(cookbooks: Cookbook[]): CookbookListItem[] {
  const familyRows = buildRows(cookbooks, 'family', 1);
  const familyPrompt: CookbookListItem = { type: 'familyPrompt', key: 'familyPrompt' };
  return [
    { type: 'label', key: 'family', label: 'Shared with family' },
    ...(familyRows.length > 0 ? familyRows : [familyPrompt]),
    { type: 'label', key: 'personal', label: 'Just for you' },
    ...buildRows(cookbooks, 'personal', PERSONAL_COLUMN_COUNT),
  ];
}
