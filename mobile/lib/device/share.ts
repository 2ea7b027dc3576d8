import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Platform, Share } from 'react-native';
import { showToast } from '@/lib/utils/toast';

/** Hands text to the share sheet. Where a browser has none, copies it. */
export async function shareText(message: string): Promise<void> {
  if (Platform.OS === 'web' && !navigator.share) {
    await setStringAsync(message);
    return showToast(t('common.copied'));
  }
  // A browser rejects when its sheet is closed without sharing.
  await Share.share({ message }).catch(() => {});
}
