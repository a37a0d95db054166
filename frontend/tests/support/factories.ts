import { randomUUID } from 'node:crypto';
import type { Cookbook, Ingredient, Person, Profile, Recipe, RecipeContent, Step, SyncPage } from '@/api/generated';

const CREATED_AT = '2026-11-08T14:15:00Z';

export const anna: Person = { id: 'anna', display_name: 'Anna', avatar_color: 'teal', is_deleted: false };
export const marco: Person = { id: 'marco', display_name: 'Marco', avatar_color: 'blue', is_deleted: false };

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: anna.id,
    email: 'anna@example.com',
    display_name: anna.display_name,
    needs_display_name: false,
    avatar_color: anna.avatar_color,
    created_at: CREATED_AT,
    premium_until: null,
    ...overrides,
  };
}

export const defaultCookbook: Cookbook = {
  id: 'my-recipes',
  name: 'My recipes',
  kind: 'personal',
  owner_id: anna.id,
  is_default: true,
  created_at: CREATED_AT,
  members: [{ user_id: anna.id, role: 'owner', joined_at: CREATED_AT }],
  latest_activity: null,
};

export const familyCookbook: Cookbook = {
  ...defaultCookbook,
  id: 'moretti-family',
  name: 'Moretti Family',
  kind: 'family',
  is_default: false,
  members: [...defaultCookbook.members, { user_id: marco.id, role: 'member', joined_at: CREATED_AT }],
};

export function buildIngredient(overrides: Partial<Ingredient> = {}): Ingredient {
  return {
    id: randomUUID(),
    quantity: 1,
    quantity_max: null,
    unit: 'cup',
    name: 'flour',
    note: null,
    section: null,
    ...overrides,
  };
}

export function buildStep(overrides: Partial<Step> = {}): Step {
  return { id: randomUUID(), text: 'Whisk everything together.', timer_seconds: null, ...overrides };
}

export function buildContent(overrides: Partial<RecipeContent> = {}): RecipeContent {
  return {
    title: 'Pancakes',
    base_servings: 4,
    prep_min: null,
    cook_min: null,
    tags: [],
    original_author: null,
    notes: null,
    ingredients: [buildIngredient()],
    steps: [buildStep()],
    ...overrides,
  };
}

export function buildRecipe(content: Partial<RecipeContent> = {}, overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: randomUUID(),
    cookbook_id: defaultCookbook.id,
    created_by: anna.id,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    current_revision: 1,
    current_revision_id: randomUUID(),
    content: buildContent(content),
    source_kind: 'manual',
    source_url: null,
    original_media: [],
    cover: {
      state: 'ready',
      kind: 'generated',
      image_key: 'cover.webp',
      thumbnail_key: 'thumbnail.webp',
      blurhash: null,
      dish_form: 'pancakes',
      chosen_dish_form: null,
    },
    latest_change: null,
    line_changes: [],
    review: null,
    ...overrides,
  };
}

export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return {
    cursor: 'cursor',
    has_more: false,
    profile: buildProfile(),
    cookbooks: [defaultCookbook, familyCookbook],
    people: [anna, marco],
    cart_items: [],
    recipes: [],
    live_recipe_ids: [],
    ...overrides,
  };
}
