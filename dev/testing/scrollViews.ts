import { fireEvent, type screen } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByText>;

/** The nearest scroll view around `element`, or null if no scrolling can hide `element`. */
export function findScrollView(element: Element): Element | null {
  let ancestor = element.parent;
  while (ancestor && ancestor.type !== 'RCTScrollView') {
    ancestor = ancestor.parent;
  }
  return ancestor;
}

/** Jest runs no layout, so a test reports that the content around `element` has a new size. */
export function emitContentSizeChange(element: Element): Promise<void> {
  const scrollView = findScrollView(element);
  if (!scrollView) throw new Error('element has no scroll view ancestor');
  return fireEvent(scrollView, 'contentSizeChange');
}
