import { listTags } from '@/domain/tags';

const buildRecipes = (...tagLists: string[][]) => tagLists.map((tags) => ({ content: { tags } }));

test('lists the most used tag first', () => {
  expect(listTags(buildRecipes(['Baking', 'Quick'], ['Quick']))).toEqual(['Quick', 'Baking']);
});

test('merges tags that differ only in case', () => {
  expect(listTags(buildRecipes(['Dinner'], ['dinner']))).toEqual(['Dinner']);
});
