import { createContext, use, useEffect } from 'react';

export const SetCaretClearanceContext = createContext<((height: number) => void) | null>(null);

/**
 * Keeps `height` more of the enclosing FormScreen visible below the caret. The scroll view reveals
 * only the caret's line, which in a multiline field can be far above the field's error.
 */
export function useCaretClearance(height: number): void {
  const setCaretClearance = use(SetCaretClearanceContext);

  useEffect(() => {
    if (height === 0 || !setCaretClearance) {
      return undefined;
    }
    setCaretClearance(height);
    return () => setCaretClearance(0);
  }, [height, setCaretClearance]);
}
