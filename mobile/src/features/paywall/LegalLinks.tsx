import type { ReactNode } from 'react';

import { Button } from '@/design';
import { useServices } from '@/services/services';

export function LegalLinks(): ReactNode {
  const { legalUrls, openUrl } = useServices();
  const { terms, privacy } = legalUrls;
  return (
    <>
      {terms ? (
        <Button
          label="Terms"
          accessibilityLabel="Terms of use"
          variant="plain"
          isCompact
          onPress={() => openUrl(terms)}
        />
      ) : null}
      {privacy ? (
        <Button
          label="Privacy"
          accessibilityLabel="Privacy policy"
          variant="plain"
          isCompact
          onPress={() => openUrl(privacy)}
        />
      ) : null}
    </>
  );
}
