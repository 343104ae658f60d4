import { formatCount, formatNumber } from '@evenweek/domain';
import { useMutation } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { isConnectionError, useApi } from '@/api/client';
import { useStore } from '@/db/store';
import { useLocalQuery } from '@/db/useLocalQuery';
import { Button, Card, Notice, Text } from '@/design';
import { CardHeading } from '@/features/settings/CardHeading';
import { useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { listPhotographedMeals, writePhotoArchive, type PhotographedMeal } from './photoArchive';

function FailureNotice({ error }: { error: Error }): ReactNode {
  const text = isConnectionError(error)
    ? {
        title: 'Needs connection',
        message: 'Some of your photos are only on our server. Connect, then try again.',
      }
    : {
        title: 'The photos couldn’t be exported',
        message: 'Check that your phone has free space, then try again.',
      };
  return <Notice tone="danger" icon={TriangleAlert} {...text} />;
}

/** Renders nothing for a member with no meal photos. */
export function PhotoExportCard(): ReactNode {
  const { files } = useServices();
  const { db } = useStore();
  const api = useApi();
  const today = useToday();
  const [completedCount, setCompletedCount] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  const meals = useLocalQuery({
    key: ['photographedMeals'],
    topics: ['mealLog'],
    read: listPhotographedMeals,
  });

  function sharePhotos(exportedMeals: PhotographedMeal[]): Promise<number> {
    setCompletedCount(0);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const options = { db, api, signal, meals: exportedMeals, onProgress: setCompletedCount };
    return files.shareZipFile(`evenweek-photos-${today}.zip`, (appendBytes) =>
      writePhotoArchive(options, appendBytes),
    );
  }

  const {
    mutate,
    isPending,
    error,
    data: missingCount = 0,
  } = useMutation({ mutationFn: sharePhotos, networkMode: 'always' });
  // The share sheet must not open over another screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  if (!meals?.length) return null;
  return (
    <Card>
      <CardHeading
        icon={Images}
        tone="protein"
        title="Meal photos"
        subtitle={`${formatCount(meals.length, 'photo', 'photos')} in a ZIP file.`}
      />
      {error && <FailureNotice error={error} />}
      {missingCount > 0 && (
        <Notice
          tone="full"
          icon={ImageOff}
          message={`We couldn’t find ${formatCount(missingCount, 'photo', 'photos')}. Imported meals don’t bring their photos.`}
        />
      )}
      <Button
        label="Export photos"
        variant="soft"
        icon={Share}
        isLoading={isPending}
        onPress={() => mutate(meals)}
      />
      {isPending && (
        <Text variant="caption" color="textMuted" isCentered>
          {formatNumber(completedCount)} of {formatNumber(meals.length)} ready. Keep this screen
          open.
        </Text>
      )}
    </Card>
  );
}
