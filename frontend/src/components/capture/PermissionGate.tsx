import type { ReactNode } from 'react';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/Screen';
import { usePermission, type PermissionName } from '@/hooks/usePermission';
import { PermissionDenied } from './PermissionDenied';

interface PermissionGateProps {
  permission: PermissionName;
  title: string;
  children: ReactNode;
}

/** Renders the screen in children once the permission is granted. */
export function PermissionGate({ permission, title, children }: PermissionGateProps): ReactNode {
  const state = usePermission(permission);
  if (state === 'granted') return children;
  return (
    <ScrollScreen header={<Header leading="close" title={title} />}>
      {state === 'denied' && <PermissionDenied permission={permission} />}
    </ScrollScreen>
  );
}
