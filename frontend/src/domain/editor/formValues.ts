import isEqual from 'fast-deep-equal';
import type { DraftReview, Ingredient, RecipeContent } from '@/api/generated';
import { formatQuantityInput } from '@/domain/quantities/input';
import { formatUnit } from '@/domain/quantities/units';

const DEFAULT_SERVINGS = 4;

/** A row of the ingredient list. A section row uses only name, which applies to the rows below it. */
export interface IngredientLine {
  id: string;
  kind: 'ingredient' | 'section';
  quantity: string;
  unit: string;
  name: string;
  note: string;
  needsReview: boolean;
  /** The ingredient that the texts were formatted from. Null for a row added in the Editor. */
  stored: Ingredient | null;
}

export interface StepLine {
  id: string;
  text: string;
  timerSeconds: number | null;
}

/** Lines are keyed by id, so a field keeps its name when lines move. A removed line leaves only the id list. */
export interface RecipeFormValues {
  title: string;
  originalAuthor: string;
  servings: string;
  servingsNeedReview: boolean;
  prepMinutes: string;
  cookMinutes: string;
  tags: string[];
  notes: string;
  stored: Pick<RecipeContent, 'title' | 'original_author'>;
  ingredientIds: string[];
  ingredients: Record<string, IngredientLine>;
  stepIds: string[];
  steps: Record<string, StepLine>;
  /** Null selects "My recipes". */
  cookbookId: string | null;
  removedMediaKeys: string[];
  /** An uploaded photo that becomes the cover once a new recipe exists on the server. */
  coverPhotoKey: string | null;
}

interface FormSource {
  content: RecipeContent;
  review: DraftReview | null;
}

export const EMPTY_SOURCE: FormSource = {
  content: {
    title: '',
    base_servings: DEFAULT_SERVINGS,
    prep_min: null,
    cook_min: null,
    tags: [],
    original_author: null,
    notes: null,
    ingredients: [],
    steps: [],
  },
  review: null,
};

export function createIngredientLine(id: string, kind: IngredientLine['kind'] = 'ingredient'): IngredientLine {
  return { id, kind, quantity: '', unit: '', name: '', note: '', needsReview: false, stored: null };
}

export function createStepLine(id: string): StepLine {
  return { id, text: '', timerSeconds: null };
}

export function formatIngredientFields(stored: Ingredient): IngredientLine {
  return {
    ...createIngredientLine(stored.id),
    quantity: formatQuantityInput(stored.quantity, stored.quantity_max, stored.unit),
    unit: formatUnit(stored.unit, stored.quantity_max ?? stored.quantity),
    name: stored.name,
    note: stored.note ?? '',
    stored,
  };
}

export function isAmountEdited({ quantity, unit, stored }: IngredientLine): boolean {
  const initial = stored && formatIngredientFields(stored);
  return quantity !== initial?.quantity || unit !== initial.unit;
}

function buildIngredientLines({ content, review }: FormSource): IngredientLine[] {
  const flaggedIds = new Set(review?.flagged_ingredients.map((flag) => flag.ingredient_id));
  return content.ingredients.flatMap((ingredient, index) => {
    const line = { ...formatIngredientFields(ingredient), needsReview: flaggedIds.has(ingredient.id) };
    const section = ingredient.section ?? '';
    if (section === (content.ingredients[index - 1]?.section ?? '')) return [line];
    return [{ ...createIngredientLine(`section-${ingredient.id}`, 'section'), name: section }, line];
  });
}

function indexById<Line extends { id: string }>(lines: Line[]): Record<string, Line> {
  return Object.fromEntries(lines.map((line) => [line.id, line]));
}

/** An empty list starts with one blank line, whose id comes from createId. */
export function buildFormValues(
  source: FormSource,
  cookbookId: string | null,
  createId: () => string,
): RecipeFormValues {
  const { content, review } = source;
  const ingredients = indexById(
    content.ingredients.length > 0 ? buildIngredientLines(source) : [createIngredientLine(createId())],
  );
  const steps = indexById(
    content.steps.length > 0
      ? content.steps.map(({ id, text, timer_seconds }) => ({ id, text, timerSeconds: timer_seconds }))
      : [createStepLine(createId())],
  );
  return {
    title: review?.is_title_missing ? '' : content.title,
    originalAuthor: content.original_author ?? '',
    servings: String(content.base_servings),
    servingsNeedReview: review?.servings_need_review ?? false,
    prepMinutes: String(content.prep_min ?? ''),
    cookMinutes: String(content.cook_min ?? ''),
    tags: content.tags,
    notes: content.notes ?? '',
    stored: { title: content.title, original_author: content.original_author },
    ingredientIds: Object.keys(ingredients),
    ingredients,
    stepIds: Object.keys(steps),
    steps,
    cookbookId,
    removedMediaKeys: [],
    coverPhotoKey: null,
  };
}

/** Returns the section rows and the ingredient rows that hold any text, in list order. */
export function getIngredientLines({ ingredientIds, ingredients }: RecipeFormValues): IngredientLine[] {
  return ingredientIds
    .flatMap((id) => ingredients[id] ?? [])
    .filter(({ kind, quantity, unit, name, note }) => kind === 'section' || (quantity + unit + name + note).trim());
}

/** Returns the steps that hold text or a timer, in list order. */
export function getStepLines({ stepIds, steps }: RecipeFormValues): StepLine[] {
  return stepIds.flatMap((id) => steps[id] ?? []).filter(({ text, timerSeconds }) => text.trim() || timerSeconds);
}

/** Returns the doubtful lines that the user has neither confirmed nor corrected. */
export function getFlaggedLines(values: RecipeFormValues): IngredientLine[] {
  return getIngredientLines(values).filter((line) => line.needsReview && !isAmountEdited(line));
}

/** False for a blank draft, whose servings are only the default of an empty form. */
export function hasGuessedServings(values: RecipeFormValues): boolean {
  return values.servingsNeedReview && getIngredientLines(values).some((line) => line.stored);
}

function selectUserInput(values: RecipeFormValues): object {
  const { ingredientIds, stepIds, servingsNeedReview, stored, ...fields } = values;
  const ingredients = getIngredientLines(values).map(({ needsReview, ...line }) => line);
  return { ...fields, ingredients, steps: getStepLines(values) };
}

/** Blank lines and cleared review flags do not count as changes. */
export function hasUnsavedChanges(values: RecipeFormValues, initialValues: RecipeFormValues): boolean {
  return !isEqual(selectUserInput(values), selectUserInput(initialValues));
}

function appendUnknownIds(lineIds: string[], knownLines: object, filled: { id: string }[], incoming: { id: string }[]) {
  const added = incoming.filter(({ id }) => !(id in knownLines));
  return added.length > 0 ? [...filled, ...added].map(({ id }) => id) : lineIds;
}

/** Adds what a voice note contributed to a draft, without replacing typed text or restoring removed lines. */
export function mergeDraftValues(values: RecipeFormValues, draft: RecipeFormValues): RecipeFormValues {
  const { ingredientIds, ingredients, stepIds, steps } = values;
  return {
    ...values,
    stored: draft.stored,
    title: values.title || draft.title,
    originalAuthor: values.originalAuthor || draft.originalAuthor,
    servings: values.servingsNeedReview ? draft.servings : values.servings,
    servingsNeedReview: values.servingsNeedReview && draft.servingsNeedReview,
    prepMinutes: values.prepMinutes || draft.prepMinutes,
    cookMinutes: values.cookMinutes || draft.cookMinutes,
    notes: values.notes || draft.notes,
    ingredientIds: appendUnknownIds(ingredientIds, ingredients, getIngredientLines(values), getIngredientLines(draft)),
    ingredients: { ...indexById(getIngredientLines(draft)), ...ingredients },
    stepIds: appendUnknownIds(stepIds, steps, getStepLines(values), getStepLines(draft)),
    steps: { ...indexById(getStepLines(draft)), ...steps },
  };
}
