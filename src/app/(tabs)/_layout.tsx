import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { TabBar, type Tab } from '@/components/TabBar';

const TABS: Tab[] = [
  { name: 'index', label: 'Boards', icon: LayoutGrid },
  { name: 'calibration', label: 'Calibration', icon: ChartLine },
  { name: 'settings', label: 'Settings', icon: Settings },
];

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar tabs={TABS} {...bar} />}
    />
  );
}
