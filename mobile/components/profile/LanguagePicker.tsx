import { languageNames, languages } from '@estate/contract';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n';
import { chooseLanguage, useLanguageChoice } from '@/lib/i18n/language';
import { currentLanguage } from '@/lib/i18n/locale';
import { showFailure } from '@/lib/utils/toast';

function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const chosen = useLanguageChoice();
  return (
    <Sheet title={t('language.title')} onClose={onClose}>
      <Column gap="sm" padding="lg" role="radiogroup" aria-label={t('language.title')}>
        {(['device', ...languages] as const).map((choice) => (
          <OptionCard
            key={choice}
            role="radio"
            label={choice === 'device' ? t('language.device') : languageNames[choice]}
            chosen={choice === chosen}
            onPress={() => {
              onClose();
              chooseLanguage(choice).catch(showFailure);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** A row in a menu, or a button. Its icon marks it for someone who cannot read the language in use. */
export function LanguagePicker({ look }: { look: 'row' | 'button' }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const name = languageNames[currentLanguage()];
  const opener = { icon: Languages, onPress: () => setOpen(true) };
  return (
    <>
      {look === 'row' ? (
        <ListRow {...opener} label={t('language.title')} detail={name} />
      ) : (
        <ActionButton {...opener} look="quiet" label={t('language.current', { name })} />
      )}
      {isOpen && <LanguageSheet onClose={() => setOpen(false)} />}
    </>
  );
}
