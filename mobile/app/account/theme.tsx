import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { IconDisc } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Flex';
import type { IconShape } from '@/components/ui/AppIcon';
import { OptionCard } from '@/components/ui/OptionCard';
import { useTranslation } from '@/lib/i18n';
import { useAppearance, type AppearanceChoice } from '@/lib/stores/appearance.store';

const THEMES: { choice: AppearanceChoice; icon: IconShape }[] = [
  { choice: 'system', icon: Smartphone },
  { choice: 'light', icon: Sun },
  { choice: 'dark', icon: Moon },
];

export default function ThemeRoute(): ReactNode {
  const { t } = useTranslation();
  const chosen = useAppearance(({ choice }) => choice);
  return (
    <StackScreen title={t('profile.theme')} list="/profile">
      <ScrollBody>
        <Column gap="md" role="radiogroup" aria-label={t('profile.theme')}>
          {THEMES.map(({ choice, icon }) => (
            <OptionCard
              key={choice}
              role="radio"
              label={t(`profile.themes.${choice}`)}
              leading={<IconDisc icon={icon} />}
              chosen={choice === chosen}
              onPress={() => useAppearance.setState({ choice })}
            />
          ))}
        </Column>
      </ScrollBody>
    </StackScreen>
  );
}
