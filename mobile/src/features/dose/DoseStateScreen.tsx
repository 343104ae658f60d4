import { router } from 'expo-router';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ComponentType, ReactNode } from 'react';

import { Button, EmptyState, Screen, Skeleton } from '@/design';

import { useDoseState, type DoseState } from './queries';

/** Renders `content` once the doses are read, or the loading and no-medicine states under `title`. */
export function DoseStateScreen({
  title,
  content: Content,
}: {
  title: string;
  content: ComponentType<DoseState>;
}): ReactNode {
  const state = useDoseState();
  if (state) return <Content {...state} />;
  return (
    <Screen title={title}>
      {state === undefined ? (
        <>
          <Skeleton height={360} />
          <Skeleton height={180} />
        </>
      ) : (
        <EmptyState
          icon={Syringe}
          title="No medicine yet"
          message="Add the medicine you take to log doses and see your estimated level."
        >
          <Button label="Add your medicine" onPress={() => router.push('/dose/switch')} />
        </EmptyState>
      )}
    </Screen>
  );
}
