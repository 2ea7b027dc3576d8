import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import mark from '@/assets/mark.png';
import { AppText } from '@/components/ui/AppText';
import { brandGradient } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';

export function SignInHero(): ReactNode {
  const { t } = useTranslation();
  return (
    <LinearGradient
      colors={brandGradient}
      locations={[0, 0.6, 1]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.hero}
    >
      <Image source={mark} accessibilityLabel="" style={styles.mark} />
      <AppText kind="hero" color="onBrand">
        {t('common.appName')}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { height: 320, alignItems: 'center', justifyContent: 'center' },
  // The picture has wide margins of its own.
  mark: { width: 200, height: 200, marginVertical: -32 },
});
