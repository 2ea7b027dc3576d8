import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/layout/Headers';
import { ScreenFrame, ScrollBody } from '@/components/layout/ScreenFrame';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Words } from '@/components/ui/Words';
import { useAdminWaiting } from '@/hooks/useAdmin';
import { useResident } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignIn';

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const { user, membership, estate, isAdmin } = useResident();
  const { joins, reports } = useAdminWaiting();
  const signOut = useSignOut();
  return (
    <ScreenFrame header={<TabHeader title={t('tabs.profile')} />}>
      <ScrollBody>
        <Row gap="lg">
          <Avatar person={user} size={56} />
          <Column grow>
            <Words kind="section">{user.displayName}</Words>
            <Words kind="small" ink="second">
              {estate.name}
            </Words>
            <Words kind="small" ink="second">
              {t('profile.home', { building: membership.buildingName ?? '', unit: membership.unit })}
            </Words>
          </Column>
        </Row>
        <ListGroup>
          {isAdmin && (
            <ListRow
              glyph={ShieldCheck}
              label={t('admin.title')}
              count={joins + reports}
              onPress={() => router.push('/admin')}
            />
          )}
        </ListGroup>
        <ListGroup>
          <ListRow glyph={LogOut} label={t('common.signOut')} trailing={null} onPress={signOut} />
        </ListGroup>
      </ScrollBody>
    </ScreenFrame>
  );
}
