import type { DocumentServices } from '@/services/documents/types';

export function createStandInDocumentServices(): DocumentServices {
  return {};
}
