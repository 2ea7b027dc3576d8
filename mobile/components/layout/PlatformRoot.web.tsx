import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser moves the page for its keyboard and has no gesture sheets, so it loads none of those libraries.

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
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
