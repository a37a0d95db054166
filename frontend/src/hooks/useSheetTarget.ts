import { useState } from 'react';

export interface SheetTarget<Target> {
  /** Stays set after closing, so that the sheet keeps its content while it slides away. */
  target: Target | undefined;
  isOpen: boolean;
  open: (target: Target) => void;
  close: () => void;
}

/** Holds the state of a sheet that acts on one item of a list. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [target, setTarget] = useState<Target>();
  const [isOpen, setIsOpen] = useState(false);
  return {
    target,
    isOpen,
    open(newTarget) {
      setTarget(newTarget);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
