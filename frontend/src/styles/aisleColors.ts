import type { Aisle } from '@/domain/cart/aisles';

/** The dot beside an aisle's name, in both themes. */
export const aisleColors: Record<Aisle, string> = {
  produce: '#7FA170',
  meat: '#C77967',
  dairy: '#8DA8B8',
  pantry: '#D4A34A',
  bakery: '#D68D54',
  frozen: '#7DB8B2',
  drinks: '#A583A8',
  other: '#8A6B54',
};
