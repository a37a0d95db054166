import unitDefinitions from './unitDefinitions.json';

interface Measure {
  /** "volume" or "mass". */
  family: string;
  /** In milliliters or grams. */
  size: number;
  isMetric: boolean;
}

interface UnitDefinition {
  /** Absent for abbreviations, which do not inflect. */
  plural?: string;
  aliases?: string[];
  /** Absent for units that count things, such as "clove". */
  measure?: Measure;
  isContainer?: boolean;
}

export const COMMON_UNITS = ['tsp', 'tbsp', 'cup', 'g', 'kg', 'ml', 'l', 'oz', 'lb', 'clove', 'can', 'pinch'];

const UNITS = new Map<string | null, UnitDefinition>(Object.entries(unitDefinitions));

const UNITS_BY_SPELLING = new Map(
  Object.entries<UnitDefinition>(unitDefinitions).flatMap(([unit, { plural = unit, aliases = [] }]) =>
    [unit, plural, ...aliases].map((spelling) => [spelling, unit] as const),
  ),
);

/** Returns the canonical name of a known unit ("Tablespoons" gives "tbsp"), or null for any other text. */
export function findUnit(text: string): string | null {
  const spelling = text.replace(/[.\s]+/g, ' ').trim();
  // "T" is a tablespoon and "t" a teaspoon. No other spelling depends on case.
  if (spelling === 'T') return 'tbsp';
  const lowerCase = spelling.toLowerCase();
  return UNITS_BY_SPELLING.get(lowerCase) ?? UNITS_BY_SPELLING.get(lowerCase.replace(/s$/, '')) ?? null;
}

/** Returns the canonical name of a known unit, the trimmed text of an unknown one, and null for blank text. */
export function normalizeUnit(text: string | null): string | null {
  if (text === null || UNITS.has(text)) return text;
  return findUnit(text) ?? (text.trim() || null);
}

export function formatUnit(unit: string | null, quantity: number | null = 1): string {
  const plural = quantity !== null && quantity > 1 ? UNITS.get(unit)?.plural : undefined;
  return plural ?? unit ?? '';
}

export function getMeasure(unit: string | null): Measure | undefined {
  return UNITS.get(unit)?.measure;
}

export function isContainerUnit(unit: string | null): boolean {
  return UNITS.get(unit)?.isContainer ?? false;
}

/** Units convert into each other only within a family. Each counting unit is a family of its own. */
export function getUnitFamily(unit: string | null): string {
  return getMeasure(unit)?.family ?? `count:${unit?.toLowerCase().replace(/s$/, '') ?? ''}`;
}

/** sourceUnit and targetUnit must belong to one family. */
export function convertQuantity(quantity: number, sourceUnit: string | null, targetUnit: string | null): number {
  return quantity * ((getMeasure(sourceUnit)?.size ?? 1) / (getMeasure(targetUnit)?.size ?? 1));
}
