import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/client';
import { useStore } from '@/db/store';
import { useToday } from '@/services/clock';
import { useSync } from '@/sync/syncEngine';

import { downloadCatalogue, useCatalogue } from './catalogue/catalogueCache';
import { startPlanMaintenance } from './planMaintenance';

/** Keeps the catalogue current and the plan stored. Mount it once, for an onboarded member. */
export function usePlanMaintenance(): void {
  const api = useApi();
  const store = useStore();
  const sync = useSync();
  const today = useToday();
  const catalogue = useCatalogue();

  // Checks at launch and once a day. After a failure the current catalogue stays in use.
  useQuery({
    queryKey: ['catalogueDownload', today],
    queryFn: async () => {
      if (catalogue) await downloadCatalogue(api, store, catalogue.version);
      return null;
    },
    enabled: catalogue !== undefined,
    staleTime: Infinity,
    retry: false,
  });

  useEffect(
    () => catalogue && startPlanMaintenance(store, sync, catalogue, today),
    [store, sync, catalogue, today],
  );
}
