import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';
import { parseInviteLink } from '@/domain/cookbooks/invites';
import { navigationRef } from '@/navigation/navigationRef';

/** Opens Invite Accept for an invite link. A link that arrives while canNavigate is false is held until it is true. */
export function useInviteLinks(canNavigate: boolean): void {
  const heldCode = useRef<string | null>(null);

  const openHeldInvite = useEffectEvent(() => {
    if (!canNavigate || !heldCode.current) return;
    navigationRef.navigate('InviteAccept', { code: heldCode.current });
    heldCode.current = null;
  });

  useEffect(() => {
    function handleUrl(url: string | null): void {
      heldCode.current = parseInviteLink(url ?? '') ?? heldCode.current;
      openHeldInvite();
    }

    void getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => openHeldInvite(), [canNavigate]);
}
