import { useState } from 'react';
import { Keyboard } from 'react-native';

type ActiveSheet<Name> = {
  sheetName: Name | null;
  openSheet: (name: Name) => void;
  closeSheet: () => void;
};

/** Tracks the open sheet. Opening one blurs the title or notes, which saves them and hides the keyboard. */
export function useActiveSheet<Name extends string>(): ActiveSheet<Name> {
  const [sheetName, setSheetName] = useState<Name | null>(null);

  return {
    sheetName,
    openSheet: name => {
      Keyboard.dismiss();
      setSheetName(name);
    },
    closeSheet: () => setSheetName(null),
  };
}
