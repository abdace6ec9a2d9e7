import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The open state of a sheet, which replaces the keyboard. */
export function useSheet() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return { isSheetOpen, openSheet, closeSheet: () => setIsSheetOpen(false) };
}
