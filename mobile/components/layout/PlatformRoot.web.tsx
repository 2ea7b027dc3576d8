import type { ReactNode } from 'react';

// A browser moves the page for its keyboard and has no gesture sheets, so it loads none of those libraries.

export function PlatformRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export { ScrollView as FieldScroller } from 'react-native';
