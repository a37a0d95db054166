import { z } from 'zod';
import { zCaptureJobCreation } from '@/api/generated/zod.gen';

const EXPLICIT_URL = /(?:https?:\/\/|www\.)\S/i;
const HOST_NAME = /[^\s.]\.[^\s\d.,;:!?]{2}/;
/** Apps share a link with at most a title and a short description. */
const MAX_SHARED_LINK_LINE_COUNT = 4;

/** The server finds the URL inside the text. This check only refuses text that cannot hold one. */
function containsUrl(text: string): boolean {
  return EXPLICIT_URL.test(text) || HOST_NAME.test(text);
}

/** Tells a shared link from a shared recipe text, which may cite a link too. */
export function isSharedLink(text: string): boolean {
  const trimmed = text.trim();
  if (!/\s/.test(trimmed)) return containsUrl(trimmed);
  return EXPLICIT_URL.test(trimmed) && trimmed.split(/[\r\n]+/).length <= MAX_SHARED_LINK_LINE_COUNT;
}

export const linkFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Paste or type a link first.')
    .refine((text) => zCaptureJobCreation.shape.url.safeParse(text).success, 'That link is too long.')
    .refine(containsUrl, "That doesn't look like a link. Try one like example.com/apple-pie."),
});

export const pasteFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Paste a recipe first.')
    .refine(
      (text) => zCaptureJobCreation.shape.text.safeParse(text).success,
      "That's too much text. Paste one recipe at a time.",
    ),
});
