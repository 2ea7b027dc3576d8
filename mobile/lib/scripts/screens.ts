import type { ComponentType } from 'react';

// The folder is named from outside, so that metro.config.js can tell this list from the router's own.
const files = require.context('../..', true, /^\.\/app\/.*\.tsx$/);

/** `file` is a path within `app`, such as `./post/new.tsx`. */
export function screenIn(file: string): ComponentType {
  return files<{ default: ComponentType }>(file.replace('./', './app/')).default;
}
