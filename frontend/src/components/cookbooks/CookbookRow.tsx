import type { ReactNode } from 'react';
import type { Cookbook } from '@/api/generated';

export function CookbookRow(_: { cookbook: Cookbook }): ReactNode {
  return null;
}
