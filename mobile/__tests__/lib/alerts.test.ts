import type { Push } from '@estate/contract';
import '@/lib/i18n';
import { formatHeadline } from '@/lib/i18n/alerts';

test('a kind of notification from a newer server has a plain headline', () => {
  expect(formatHeadline({ kind: 'not_yet_known', actor: null } as unknown as Push)).toBe('Notifications');
});
