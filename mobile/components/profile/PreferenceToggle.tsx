import type { ReactNode } from 'react';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { space } from '@/constants/theme';
import { usePreference, type Preference } from '@/hooks/useNotifications';

export function PreferenceToggle({
  label,
  hint,
  ...preference
}: Preference & { label: string; hint: string }): ReactNode {
  return (
    <ToggleRow
      label={label}
      hint={hint}
      style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}
      {...usePreference(preference)}
    />
  );
}
