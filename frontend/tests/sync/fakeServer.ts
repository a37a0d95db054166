import { randomUUID } from 'node:crypto';
import { AxiosError, type AxiosRequestConfig } from 'axios';
import type AxiosMockAdapter from 'axios-mock-adapter';
import type { CartChanges, CartItem, Recipe, RecipeContent, RecipeCreation, RecipeSave } from '@/api/generated';
import { applyChangesToCart } from '@/sync/projection';
import { anna, buildRecipe, buildSyncPage, defaultCookbook, familyCookbook, marco } from '../support/factories';

type Reply = [status: number, body?: unknown];

/** "dropRequest" never reaches the server, "dropResponse" is applied without an answer, and a Reply is a refusal. */
export type Fault = 'dropRequest' | 'dropResponse' | Reply;

interface WrittenRevision {
  id: string;
  recipeId: string;
  authorId: string;
  content: RecipeContent;
  reason?: string | null;
}

export function buildErrorReply(status: number, code: string, message = code): Reply {
  return [status, { code, message }];
}

function parseRecipeId({ url = '' }: AxiosRequestConfig): string {
  return url.split('/')[2] ?? '';
}

/** An in-memory model of the server's rules for replays, conflicts and membership. */
export class FakeServer {
  cookbooks = [defaultCookbook, familyCookbook];
  cartItems: CartItem[] = [];
  readonly recipes: Map<string, Recipe>;
  readonly deletedIds = new Set<string>();
  readonly revisions: WrittenRevision[] = [];
  /** Each request consumes the first element. Null lets the request through. */
  faults: (Fault | null)[] = [];
  isReachable = true;
  /** Runs after a request has been applied and before its response is delivered. */
  beforeResponse?: () => Promise<void>;

  constructor(apiMock: AxiosMockAdapter, recipes: Recipe[] = []) {
    this.recipes = new Map(recipes.map((recipe) => [recipe.id, recipe]));
    apiMock.onGet(/^\/sync/).reply(this.createHandler(() => this.getSyncPage()));
    apiMock.onPost('/recipes').reply(this.createHandler(({ data }) => this.createRecipe(JSON.parse(data))));
    apiMock.onPost('/cart/changes').reply(this.createHandler(({ data }) => this.changeCart(JSON.parse(data))));
    apiMock.onPost(/undelete$/).reply(this.createHandler((request) => this.undeleteRecipe(parseRecipeId(request))));
    apiMock.onDelete(/^\/recipes/).reply(this.createHandler((request) => this.deleteRecipe(parseRecipeId(request))));
    apiMock
      .onPut(/^\/recipes/)
      .reply(this.createHandler((request) => this.saveRecipe(parseRecipeId(request), JSON.parse(request.data))));
  }

  getRecipe(recipeId: string): Recipe {
    const recipe = this.recipes.get(recipeId);
    if (!recipe) throw new Error(`The server has no recipe with recipeId ${recipeId}`);
    return recipe;
  }

  editAsMarco(recipeId: string, changes: Partial<RecipeContent>, reason: string | null = null): void {
    const recipe = this.getRecipe(recipeId);
    const content = { ...recipe.content, ...changes };
    this.writeRevision(recipe, { id: randomUUID(), recipeId, authorId: marco.id, content, reason });
  }

  private createHandler(respond: (request: AxiosRequestConfig) => Reply) {
    return async (request: AxiosRequestConfig): Promise<Reply> => {
      const fault = this.isReachable ? this.faults.shift() : 'dropRequest';
      if (Array.isArray(fault)) return fault;
      if (fault === 'dropResponse') respond(request);
      if (fault) throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
      const reply = respond(request);
      await this.beforeResponse?.();
      return reply;
    };
  }

  private isMember(cookbookId: string | null | undefined): boolean {
    return this.cookbooks.some(({ id }) => id === cookbookId);
  }

  private getSyncPage(): Reply {
    const recipes = [...this.recipes.values()].filter(
      ({ id, cookbook_id }) => this.isMember(cookbook_id) && !this.deletedIds.has(id),
    );
    const liveRecipeIds = this.cookbooks.map((cookbook) => ({
      cookbook_id: cookbook.id,
      recipe_ids: recipes.filter((recipe) => recipe.cookbook_id === cookbook.id).map(({ id }) => id),
    }));
    const { cookbooks, cartItems } = this;
    return [200, buildSyncPage({ cookbooks, recipes, live_recipe_ids: liveRecipeIds, cart_items: cartItems })];
  }

  private writeRevision(recipe: Recipe, revision: WrittenRevision): Reply {
    const isFirst = recipe.current_revision === 0;
    this.revisions.push(revision);
    this.recipes.set(recipe.id, {
      ...recipe,
      content: revision.content,
      current_revision: recipe.current_revision + 1,
      current_revision_id: revision.id,
      latest_change: {
        kind: isFirst ? 'created' : 'edited',
        author_id: revision.authorId,
        reason: revision.reason ?? null,
        created_at: new Date().toISOString(),
        restored_from_revision: null,
        previous_content: isFirst ? null : recipe.content,
      },
    });
    return [200, this.getRecipe(recipe.id)];
  }

  private createRecipe({ id, cookbook_id, revision_id, content, reason }: RecipeCreation): Reply {
    if (!this.isMember(cookbook_id)) return buildErrorReply(403, 'not_a_member');
    if (this.recipes.has(id)) return [200, this.getRecipe(id)];
    const recipe = buildRecipe({}, { id, cookbook_id, current_revision: 0 });
    return this.writeRevision(recipe, { id: revision_id, recipeId: id, authorId: anna.id, content, reason });
  }

  private saveRecipe(recipeId: string, save: RecipeSave): Reply {
    const recipe = this.getRecipe(recipeId);
    const cookbookId = recipe.cookbook_id ?? save.cookbook_id ?? null;
    if (!this.isMember(cookbookId)) return buildErrorReply(403, 'not_a_member');
    if (this.revisions.some(({ id }) => id === save.revision_id)) return [200, recipe];
    if (this.deletedIds.has(recipeId)) return buildErrorReply(404, 'not_found');
    if (save.current_revision_id !== recipe.current_revision_id || save.current_revision < recipe.current_revision) {
      return [409, { code: 'revision_conflict', message: 'Conflict', recipe }];
    }
    const revision = { id: save.revision_id, recipeId, authorId: anna.id, content: save.content, reason: save.reason };
    return this.writeRevision({ ...recipe, cookbook_id: cookbookId }, revision);
  }

  private deleteRecipe(recipeId: string): Reply {
    if (!this.isMember(this.getRecipe(recipeId).cookbook_id)) return buildErrorReply(403, 'not_a_member');
    this.deletedIds.add(recipeId);
    return [204];
  }

  private undeleteRecipe(recipeId: string): Reply {
    this.deletedIds.delete(recipeId);
    return [200, this.getRecipe(recipeId)];
  }

  private changeCart(changes: CartChanges): Reply {
    this.cartItems = applyChangesToCart(this.cartItems, changes);
    return [204];
  }
}
