import { useEffect, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser needs neither the keyboard library nor the gesture sheets, so it loads none of them.

/**
 * Chrome shrinks the page for its keyboard. Safari lays the keyboard over the page and slides the page up,
 * which hides the header or the pinned button, so there the page is fitted to what is left in view.
 */
function fitAboveKeyboard(): void {
  const { height, offsetTop, scale } = visualViewport as VisualViewport;
  // Pinching also shrinks the view, and must go on enlarging the page.
  const isCovered = Math.abs(scale - 1) < 0.01 && document.documentElement.clientHeight - height > 1;
  document.body.style.height = isCovered ? `${height}px` : '';
  // A transform takes the dialogs along, which are fixed to the window otherwise.
  document.body.style.transform = isCovered ? `translateY(${offsetTop}px)` : '';
}

function followKeyboard(): () => void {
  const listening = new AbortController();
  for (const event of ['resize', 'scroll'])
    visualViewport?.addEventListener(event, fitAboveKeyboard, { signal: listening.signal });
  return () => listening.abort();
}

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => followKeyboard(), []);
  return children;
}

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return children;
}

function revealField(): void {
  if (document.activeElement?.matches('input'))
    document.activeElement.parentElement?.scrollIntoView({ block: 'nearest' });
}

/** Keeps the focused field and its error in view when the bar below grows. */
export function FieldScroller(props: ScrollViewProps): ReactNode {
  return <ScrollView {...props} onLayout={revealField} />;
}
