import { groupCode, membershipApi } from '@estate/contract';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column, Row } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useResource, useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { printPage } from '@/lib/device/print';
import { shareText } from '@/lib/device/share';
import { drawPoster } from '@/lib/estate/poster';
import { useTranslation } from '@/lib/i18n';
import { leftToRight } from '@/lib/i18n/locale';
import { usePalette } from '@/lib/theme';
import { confirm } from '@/lib/utils/confirm';
import { showFailure } from '@/lib/utils/toast';

export default function JoinCodeRoute(): ReactNode {
  const { t } = useTranslation();
  const { white } = usePalette();
  const { estate } = useResident();
  const renew = useWrite(membershipApi.renewJoinCode);

  async function regenerate(): Promise<void> {
    const question = {
      title: t('admin.regenerateTitle'),
      body: t('admin.regenerateBody'),
      action: t('admin.regenerate'),
      destructive: true,
    };
    if (await confirm(question)) await renew.run({});
  }

  return (
    <StackScreen title={t('admin.joinCode')} list="/admin">
      <Loaded query={useResource(membershipApi.joinCode, {})}>
        {({ joinCode, link }) => (
          <>
            <ScrollBody>
              <Column gap="lg" align="center">
                <AppText kind="title" centred>
                  {estate.name}
                </AppText>
                {/* White in dark mode too, or scanners would not find it. */}
                <View
                  accessible
                  role="img"
                  aria-label={t('admin.joinCode')}
                  style={{ padding: space.xl, borderRadius: corners.xl, backgroundColor: white }}
                >
                  <QRCode value={link} size={220} />
                </View>
                <AppText kind="lead" selectable testID="join-code">
                  {leftToRight(groupCode(joinCode))}
                </AppText>
                <AppText color="second" centred>
                  {t('admin.joinCodeBody')}
                </AppText>
                <ActionButton
                  look="outlined"
                  icon={Printer}
                  label={t('poster.print')}
                  onPress={() =>
                    drawPoster({ estate: estate.name, joinCode, link }).then(printPage).catch(showFailure)
                  }
                />
              </Column>
            </ScrollBody>
            <StickyBar>
              <Row wrap>
                <ActionButton
                  grow
                  look="outlined"
                  label={t('admin.regenerate')}
                  busy={renew.pending}
                  onPress={regenerate}
                />
                <ActionButton
                  grow
                  label={t('admin.shareLink')}
                  onPress={() => shareText(t('admin.invitation', { estate: estate.name, link }))}
                />
              </Row>
            </StickyBar>
          </>
        )}
      </Loaded>
    </StackScreen>
  );
}
