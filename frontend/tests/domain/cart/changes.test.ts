import type { CartItem } from '@/api/generated';
import { buildLineChanges, findRecipeShare } from '@/domain/cart/changes';
import { buildManualItem } from '@/domain/cart/items';
import { buildLineEdit, buildLineForm, type LineForm } from '@/domain/cart/lineForm';
import { formatLine, formatLineSources, mergeLines } from '@/domain/cart/merge';
import { assignId, buildCartItems } from '../../support/cartFactories';

const fourEggs = buildCartItems({ quantity: 2, name: 'eggs' }, { quantity: 2, name: 'eggs' });

function editFirstLine(items: CartItem[], fields: Partial<LineForm>): CartItem[] {
  const line = mergeLines(items)[0]!;
  const { created, updated, deleted } = buildLineChanges(
    line,
    buildLineEdit(line, { ...buildLineForm(line), ...fields }),
  );
  return [...items, ...created.map(assignId)]
    .filter((item) => !deleted.includes(item))
    .map((item) =>
      Object.assign(
        { ...item },
        updated.find(({ id }) => id === item.id),
      ),
    );
}

function removeRecipe(items: CartItem[], recipeId: string): CartItem[] {
  const share = findRecipeShare(items, recipeId);
  return items.filter((item) => !share.includes(item));
}

function describeLines(items: CartItem[]): string[] {
  return mergeLines(items).map((line) => `${formatLine(line)}: ${formatLineSources(line)}`);
}

test.each<[Partial<LineForm>, string]>([
  [{ quantity: '6' }, '6 eggs'],
  [{ quantity: '1' }, '1 egg'],
  [{ quantity: '1', unit: 'carton' }, '1 carton eggs'],
  [{ quantity: '' }, 'eggs'],
  [{ name: 'duck eggs' }, '4 duck eggs'],
])('the edit %j gives "%s" and keeps both sources', (fields, expected) => {
  expect(describeLines(editFirstLine(fourEggs, fields))).toEqual([`${expected}: Recipe 1, Recipe 2`]);
});

test('an edited amount is displayed as typed', () => {
  const items = editFirstLine(buildCartItems({ quantity: 1, unit: 'lb', name: 'butter' }), {
    quantity: '113',
    unit: 'g',
  });
  expect(describeLines(items)).toEqual(['113 g butter: Recipe 1']);
});

test('a second edit replaces the first adjustment', () => {
  const items = editFirstLine(editFirstLine(fourEggs, { quantity: '6' }), { quantity: '12' });
  expect(items.filter((item) => item.is_adjustment)).toMatchObject([{ quantity: 8 }]);
});

test('a manual item is edited in place', () => {
  expect(editFirstLine([assignId(buildManualItem('2 limes'))], { quantity: '5' })).toMatchObject([{ quantity: 5 }]);
});

test('removing a recipe subtracts its share from an edited amount', () => {
  const items = editFirstLine(fourEggs, { quantity: '6' });
  expect(describeLines(removeRecipe(items, 'recipe-1'))).toEqual(['4 eggs: Recipe 2']);
});

test('removing a recipe drops a reduction that exceeds the remaining amount', () => {
  const items = editFirstLine(fourEggs, { quantity: '1' });
  expect(removeRecipe(items, 'recipe-1')).toEqual([fourEggs[1]]);
});

test('removing the last recipe of a line also removes its adjustment', () => {
  const items = editFirstLine(fourEggs, { quantity: '6' });
  expect(removeRecipe(removeRecipe(items, 'recipe-1'), 'recipe-2')).toEqual([]);
});

test('a reduction is ignored when another device has removed what it reduced', () => {
  const items = editFirstLine(fourEggs, { quantity: '1' }).slice(1);
  expect(describeLines(items)).toEqual(['2 eggs: Recipe 2']);
});
