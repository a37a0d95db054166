import type { ReactNode } from 'react';

export function InviteAcceptScreen(): ReactNode {
  return null;
}
