import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactNode } from 'react';

import { Sheet, TextField } from '@/design';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const [isPlusSheetOpen, setIsPlusSheetOpen] = useState(false);
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        tabBar={(props) => <TabBar {...props} onPlusPress={() => setIsPlusSheetOpen(true)} />}
      />
      <Sheet
        isOpen={isPlusSheetOpen}
        onClose={() => setIsPlusSheetOpen(false)}
        title="Log something"
      >
        <TextField label="Note" />
      </Sheet>
    </>
  );
}
