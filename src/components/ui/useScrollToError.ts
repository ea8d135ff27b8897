import { useRef } from 'react';

/**
 * For a scroll view that ends with an error message and its buttons: a new `error` scrolls to the
 * end, since it can push the buttons out of view. Pass both results to the scroll view.
 */
export function useScrollToError<ScrollRef extends { scrollToEnd: () => void }>(
  error: string | null | undefined,
) {
  const scrollRef = useRef<ScrollRef>(null);
  const previousError = useRef<typeof error>(undefined);

  function handleContentSizeChange(): void {
    if (error && error !== previousError.current) scrollRef.current?.scrollToEnd();
    previousError.current = error;
  }

  return { scrollRef, handleContentSizeChange };
}
