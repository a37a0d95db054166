import type { CartChanges, CartItem, Cookbook, Person, Profile, Recipe, RecipeContent } from '@/api/generated';

/** Writes one revision. A "create" names a recipe that the server does not have yet. */
export interface EditOperation {
  kind: 'create' | 'save';
  /** The base of the edit: the recipe as it was when the Editor opened. At revision 0 for a draft or a creation. */
  recipe: Recipe;
  revisionId: string;
  content: RecipeContent;
  reason: string | null;
  /** The originals to keep. Undefined keeps all. */
  originalMediaKeys?: string[];
  restoredFromRevision?: number;
}

export interface DeletionOperation {
  kind: 'delete' | 'undelete';
  recipe: Recipe;
}

export interface CartOperation {
  kind: 'cart';
  changes: CartChanges;
}

export type Operation = EditOperation | DeletionOperation | CartOperation;

/** The reason why the server refused an entry. The entry stays in the outbox until the user resolves it. */
export type Rejection =
  | { kind: 'conflict'; serverRecipe: Recipe }
  | { kind: 'orphaned'; cause: 'not_a_member' | 'not_found' }
  | { kind: 'failed'; message: string };

interface EntryMetadata {
  id: string;
  /** The position in the queue. Storage rows have no order of their own. */
  sequence: number;
  createdAt: string;
  rejection: Rejection | null;
}

export type OutboxEntry = Operation & EntryMetadata;
export type EditEntry = EditOperation & EntryMetadata;
export type RecipeEntry = (EditOperation | DeletionOperation) & EntryMetadata;

/** Everything stored for one user: the last known server state and the changes that the server has not confirmed. */
export interface LocalData {
  cursor: string | null;
  profile: Profile | null;
  cookbooks: Cookbook[];
  people: Person[];
  cartItems: CartItem[];
  recipes: ReadonlyMap<string, Recipe>;
  outbox: OutboxEntry[];
}

/** A server recipe with its outbox entries applied. */
export interface LocalRecipe extends Recipe {
  isPending: boolean;
}
