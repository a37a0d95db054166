import { CommonActions, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { SheetStateProps } from '@/components/common/Sheet';

interface DiscardGuard {
  /** The props of the ConfirmSheet that asks before the input is dropped. */
  confirmSheet: SheetStateProps & { onConfirm: () => void; isDestructive: boolean };
  /** Closes the screen without the question, once the input has been saved. action defaults to going back. */
  closeScreen: (action?: NavigationAction) => void;
}

/** Intercepts every way of closing the screen, including Android's back button, while hasInput is true. */
export function useDiscardGuard(hasInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasInput, ({ data }) => {
    if (isRemovalAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    confirmSheet: {
      isOpen: blockedAction !== null,
      isDestructive: true,
      onClose: () => setBlockedAction(null),
      onConfirm: () => blockedAction && navigation.dispatch(blockedAction),
    },
    closeScreen: (action = CommonActions.goBack()) => {
      isRemovalAllowed.current = true;
      navigation.dispatch(action);
    },
  };
}
