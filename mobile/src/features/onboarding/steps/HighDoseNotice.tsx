import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/design';

export function HighDoseNotice({ question }: { question: string | null }): ReactNode {
  if (question === null) return null;
  return <Notice tone="full" icon={TriangleAlert} title="Is that right?" message={question} />;
}
