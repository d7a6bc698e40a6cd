import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Sheet } from '@/core/lineRepairs';
import type { EditorValues } from '@/schemas/recipeForm';

const PARTS = ['title', 'notes', 'ingredients', 'steps'] as const;
const LONGEST_HISTORY = 200;

/** Changes in a row that share a `typingIn` name are one step of Undo. */
export type ChangeSheet = (change: (sheet: Sheet) => Sheet, typingIn?: string) => void;

/** Every change to the title, lists and notes goes through `change`, so that Undo never skips over typing. */
export function useSheetEditor({ getValues, setValue, getFieldState }: UseFormReturn<EditorValues>): {
  change: ChangeSheet;
  undo(): void;
  canUndo: boolean;
} {
  const history = useRef<{ sheet: Sheet; typingIn?: string }[]>([]);
  const [canUndo, setCanUndo] = useState(false);

  const show = (sheet: Sheet): void => {
    const shown = getValues();
    for (const part of PARTS.filter(name => sheet[name] !== shown[name])) {
      setValue(part, sheet[part], { shouldValidate: getFieldState(part).invalid });
    }
    setCanUndo(history.current.length > 0);
  };
  const change: ChangeSheet = (edit, typingIn) => {
    const sheet = { ...getValues() };
    if (!typingIn || history.current.at(-1)?.typingIn !== typingIn) {
      history.current = [...history.current.slice(-LONGEST_HISTORY), { sheet, typingIn }];
    }
    show(edit(sheet));
  };
  const undo = (): void => show(history.current.pop()?.sheet ?? getValues());

  return { change, undo, canUndo };
}
