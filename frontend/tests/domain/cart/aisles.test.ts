import { classifyAisle } from '@/domain/cart/aisles';
import aisleVocabulary from '@/domain/cart/aisleVocabulary.json';

test.each([
  ['unsalted butter', null, 'dairy'],
  ['creamy peanut butter', null, 'pantry'],
  ['butter lettuce', null, 'produce'],
  ['boneless, skinless chicken thighs', null, 'meat'],
  ['chicken or vegetable stock', null, 'pantry'],
  ['red bell peppers', null, 'produce'],
  ['red pepper flakes', null, 'pantry'],
  ['ginger', null, 'produce'],
  ['ground ginger', null, 'pantry'],
  ['ground beef', null, 'meat'],
  ['tomatoes', 'can', 'pantry'],
  ['frozen peas', null, 'frozen'],
  ['fresh or frozen blueberries', null, 'produce'],
  ['feta in olive oil', null, 'dairy'],
  ['Crème Fraîche', null, 'dairy'],
  ['dry white wine', null, 'drinks'],
  ['hamburger buns', null, 'bakery'],
  ['birthday candles', null, 'other'],
])('classifies "%s" with the unit %s as %s', (name, unit, expected) => {
  expect(classifyAisle(name, unit)).toBe(expected);
});

test.each(Object.entries(aisleVocabulary))(
  'classifies each phrase of the %s vocabulary into that aisle',
  (aisle, phrases) => {
    expect(phrases.filter((phrase) => classifyAisle(phrase, null) !== aisle)).toEqual([]);
  },
);
