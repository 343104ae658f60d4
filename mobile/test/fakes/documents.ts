import type { DocumentServices } from '@/services/documents/types';

export function createFakeDocumentServices(): DocumentServices {
  return {};
}
