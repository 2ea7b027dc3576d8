import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { WebAppOffers } from '@/components/install/WebAppOffers';
import { AboveTabBar } from '@/components/layout/ScreenFrame';
import { TabBar, type Tab } from '@/components/layout/TabBar';
import { useAdminWaiting } from '@/hooks/useAdmin';
import { useUnreadMessages } from '@/hooks/useChat';
import { useTranslation } from '@/lib/i18n';

export default function TabsNavigator(): ReactNode {
  const { t } = useTranslation();
  const { joins, reports } = useAdminWaiting();
  const tabs: Tab[] = [
    { name: 'index', label: t('tabs.feed'), icon: House },
    { name: 'market', label: t('tabs.market'), icon: ShoppingBag },
    { name: 'messages', label: t('tabs.messages'), icon: MessageCircle, unread: useUnreadMessages() },
    { name: 'services', label: t('tabs.services'), icon: LayoutGrid },
    { name: 'profile', label: t('tabs.profile'), icon: User, unread: joins + reports },
  ];
  return (
    <AboveTabBar value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => (
          <>
            <WebAppOffers />
            <TabBar {...bar} tabs={tabs} />
          </>
        )}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}
