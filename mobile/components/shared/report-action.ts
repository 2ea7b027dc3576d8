import type { ReportableKind } from '@estate/contract';
import { router } from 'expo-router';
import { t } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import type { MenuAction } from '@/components/ui/MenuButton';

export function reportAction(kind: ReportableKind, itemId: string): MenuAction {
  return {
    label: t('report.action'),
    icon: Flag,
    onPress: () => router.push({ pathname: '/report', params: { kind, itemId } }),
  };
}
