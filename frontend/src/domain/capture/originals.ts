import type { Recipe, SourceKind } from '@/api/generated';

const IMAGE_NOUNS: Partial<Record<SourceKind, string>> = { card: 'card', scan: 'scan' };

export function getOriginalKeys(recipe: Recipe, type: 'image' | 'audio'): string[] {
  // A recording can be in a container that is reported as video, such as MP4 or WebM.
  return recipe.original_media
    .filter(({ media_type }) => media_type.startsWith('image/') === (type === 'image'))
    .map(({ key }) => key);
}

export function getKeptOriginalKeys(recipe: Recipe, removedKeys: string[]): string[] {
  return recipe.original_media.map(({ key }) => key).filter((key) => !removedKeys.includes(key));
}

/** Returns the user's word for the original images of a recipe. */
export function getImageNoun(recipe: Recipe): string {
  return IMAGE_NOUNS[recipe.source_kind] ?? 'photo';
}

/** Returns the type of original from which the cook must type an unread draft, or null for any other recipe. */
export function getTranscriptionSource(recipe: Recipe): 'image' | 'audio' | null {
  const { review, content, original_media } = recipe;
  const isUnread = review && (review.is_illegible || content.ingredients.length + content.steps.length === 0);
  if (!isUnread || original_media.length === 0) return null;
  return getOriginalKeys(recipe, 'image').length > 0 ? 'image' : 'audio';
}

export function hasViewableOriginal(recipe: Recipe): boolean {
  return recipe.original_media.length > 0 || !!recipe.review?.transcript;
}

/** Returns the host of a web address without "www.", or null for any other scheme. */
export function getSiteName(url: string | null): string | null {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(url ?? '')?.[1] ?? null;
}

function describeImages(recipe: Recipe, pageCount: number): string {
  const author = recipe.content.original_author;
  if (pageCount > 1) return author ? `${pageCount} pages from ${author}` : `${pageCount} pages`;
  return author ? `From ${author}` : 'Just as it was written';
}

export function describeOriginal(recipe: Recipe): { title: string; detail: string } {
  const pageCount = getOriginalKeys(recipe, 'image').length;
  if (pageCount > 0)
    return { title: `The original ${getImageNoun(recipe)}`, detail: describeImages(recipe, pageCount) };
  if (recipe.original_media.length > 0) return { title: 'The original voice note', detail: 'Hear it as it was told' };
  const siteName = getSiteName(recipe.source_url);
  if (siteName) return { title: 'The original page', detail: siteName };
  return { title: 'The original words', detail: 'Here until you save the draft' };
}
