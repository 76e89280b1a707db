import {useState} from 'react';

interface SheetState {
  openSheet(): void;
  /** Spread onto a `Sheet`. */
  sheetProps: {isOpen: boolean; onClose(): void};
}

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  return {
    openSheet: () => setIsOpen(true),
    sheetProps: {isOpen, onClose: () => setIsOpen(false)},
  };
}
