import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';

import { PlusSheet, type PlusSheetName } from './PlusSheet';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const [openSheet, setOpenSheet] = useState<PlusSheetName | null>(null);
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onPlusPress={() => setOpenSheet('menu')} />}
      />
      <PlusSheet openSheet={openSheet} onChange={setOpenSheet} />
    </>
  );
}
