import { useRouteNode } from 'expo-router/build/Route';
import { createElement, use, type ReactNode } from 'react';
import { Loaded } from '@/components/shared/Loaded';
import { lateScreens } from '@/lib/scripts/late-screens';
import { StackHeader } from './Headers';
import { AboveTabBar, ScreenFrame } from './ScreenFrame';

/** In the web build, metro.config.js gives the router this in place of every screen but the Feed. */
export default function LateScreen(): ReactNode {
  const file = useRouteNode()?.contextKey ?? '';
  const isTab = use(AboveTabBar);
  const screens = lateScreens.useModule();
  if (screens.data) return createElement(screens.data.screenIn(file));
  return (
    <ScreenFrame header={screens.error && !isTab ? <StackHeader title="" list="/" /> : null}>
      <Loaded query={screens}>{() => null}</Loaded>
    </ScreenFrame>
  );
}
