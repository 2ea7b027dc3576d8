import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInChoices } from '@/components/auth/SignInChoices';
import { SignInHero } from '@/components/auth/SignInHero';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useSignInOptions } from '@/hooks/useSignIn';
import { formatFailure } from '@/lib/i18n/failures';
import { themed, useStyles } from '@/lib/theme';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { bottom } = useSafeAreaInsets();
  const { data: options, error, isFetching, refetch } = useSignInOptions();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      <StatusBar style="light" />
      <SignInHero />
      <Column gap="lg" padding="xl" style={[styles.panel, { paddingBottom: bottom + space.xl }]}>
        <Column gap="sm">
          <AppText kind="hero">{t('signIn.heading')}</AppText>
          <AppText color="second">{t('signIn.body')}</AppText>
        </Column>
        {options ? (
          <SignInChoices options={options} />
        ) : (
          <>
            {error && <Callout accent="danger" text={formatFailure(error)} />}
            <ActionButton
              label={t(error ? 'common.retry' : 'common.loading')}
              busy={isFetching}
              onPress={refetch}
            />
          </>
        )}
      </Column>
    </ScrollView>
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
