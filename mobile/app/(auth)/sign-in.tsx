import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ServerChooser } from '@/components/auth/ServerChooser';
import { ServerName } from '@/components/auth/ServerName';
import { SignInHero } from '@/components/auth/SignInHero';
import { SignInPanel } from '@/components/auth/SignInPanel';
import { AboveKeyboard, FieldScroller } from '@/components/layout/PlatformRoot';
import { LanguagePicker } from '@/components/profile/LanguagePicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column, Row } from '@/components/ui/Flex';
import { corners, space } from '@/constants/theme';
import { ASKS_FOR_SERVER, lacksServer, useServer } from '@/lib/api/server-address';
import { useTranslation } from '@/lib/i18n';
import { useProviderAnswer } from '@/lib/session/opened-links';
import { finishProviderSignIn } from '@/lib/session/signing-in';
import { themed, useStyles } from '@/lib/theme';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { bottom } = useSafeAreaInsets();
  const server = useServer(({ url }) => url);
  const [isChoosing, setChoosing] = useState(lacksServer);
  const answer = useProviderAnswer();
  useEffect(() => {
    if (!answer) return;
    useProviderAnswer.setState(null);
    void finishProviderSignIn(answer);
  }, [answer]);

  return (
    <AboveKeyboard spare={0}>
      <FieldScroller bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <StatusBar style="light" />
        <SignInHero />
        <Column gap="lg" padding="xl" style={[styles.panel, { paddingBottom: bottom + space.xl }]}>
          {isChoosing ? <ServerChooser onChosen={() => setChoosing(false)} /> : <SignInPanel />}
          {ASKS_FOR_SERVER && server !== '' && (
            <Row>
              <Column grow>
                <ServerName />
              </Column>
              <ActionButton
                compact
                look="quiet"
                label={t(isChoosing ? 'signIn.server.keep' : 'signIn.server.change')}
                onPress={() => setChoosing(!isChoosing)}
              />
            </Row>
          )}
          <LanguagePicker look="button" />
        </Column>
      </FieldScroller>
    </AboveKeyboard>
  );
}

const sheets = themed((palette) => ({
  page: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    marginTop: -space.lg,
    borderTopLeftRadius: corners.xxl,
    borderTopRightRadius: corners.xxl,
    backgroundColor: palette.card,
  },
}));
