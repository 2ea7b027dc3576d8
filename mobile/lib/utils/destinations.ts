/** The list that each linked item belongs to, which is where Back leads from it. */
const LISTS: [prefix: string, list: string][] = [
  ['/chat/', '/messages'],
  ['/parking/loan/', '/parking/mine'],
  ['/parking/', '/parking'],
  ['/listing/', '/market'],
  ['/votes/', '/votes'],
  ['/admin/', '/admin'],
];

export function listOf(link: string): string {
  return LISTS.find(([prefix]) => link.startsWith(prefix))?.[1] ?? '/';
}
