import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

export function LastVisitMark(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  return (
    <Row style={styles.mark}>
      <View style={styles.line} />
      <AppText kind="meta" color="faint">
        {t('feed.lastVisit')}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

const sheets = themed((palette) => ({
  mark: { marginBottom: space.md },
  line: { flex: 1, height: 1, backgroundColor: palette.divider },
}));
