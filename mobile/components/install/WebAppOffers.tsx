import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { noteAnswer, useAnsweredOffers } from '@/lib/stores/answered-offers.store';
import { useWebApp } from '@/lib/stores/web-app.store';
import { themed, useStyles } from '@/lib/theme';
import { useInstall } from './useInstall';

function OfferBar({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" style={useStyles(sheets).bar}>
      <AppText kind="label" grow>
        {text}
      </AppText>
      {children}
    </Row>
  );
}

/** No tab holds a form, so a reload loses nothing while one is on top. It waits until nobody is looking. */
function NewVersion(): ReactNode {
  const { t } = useTranslation();
  const isTabOnTop = useIsFocused();
  useEffect(() => {
    if (!isTabOnTop) return;
    const reloadUnseen = (): void => void (document.hidden && location.reload());
    reloadUnseen();
    document.addEventListener('visibilitychange', reloadUnseen);
    return () => document.removeEventListener('visibilitychange', reloadUnseen);
  }, [isTabOnTop]);
  return (
    <OfferBar text={t('install.newVersion')}>
      <ActionButton compact look="quiet" label={t('install.reload')} onPress={() => location.reload()} />
    </OfferBar>
  );
}

/** A strip above the tab bar, where it moves nothing that is being read. */
export function WebAppOffers(): ReactNode {
  const { t } = useTranslation();
  const isOutdated = useWebApp((state) => state.isOutdated);
  const isAnswered = useAnsweredOffers(({ install }) => install);
  const { start, steps } = useInstall();
  if (isOutdated) return <NewVersion />;
  if (isAnswered || !start) return steps;
  return (
    <OfferBar text={t('install.offer')}>
      <ActionButton compact look="quiet" label={t('install.action')} onPress={start} />
      <IconButton icon={X} label={t('common.notNow')} onPress={() => noteAnswer('install')} />
    </OfferBar>
  );
}

const sheets = themed((palette) => ({
  bar: { padding: space.xs, paddingStart: space.lg, backgroundColor: palette.brandTint },
}));
