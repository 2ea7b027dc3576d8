import type { Device, PreferenceName } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { space } from '@/constants/theme';
import { usePreference } from '@/hooks/useNotifications';

export function PreferenceToggle({ device, name }: { device: Device; name: PreferenceName }): ReactNode {
  const { t } = useTranslation();
  return (
    <ToggleRow
      label={t(`profile.preferences.${name}.label`)}
      hint={t(`profile.preferences.${name}.hint`)}
      style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}
      {...usePreference(device, name)}
    />
  );
}
