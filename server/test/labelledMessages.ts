import { readFileSync } from 'node:fs';

import { z } from 'zod';

const labelledMessageSchema = z.object({
  text: z.string(),
  previousText: z.string().nullish(),
  expectedType: z.enum(['urgent', 'prescriber', 'ordinary']),
  expectedTopics: z.array(z.string()).nullish(),
});
export type LabelledMessage = z.infer<typeof labelledMessageSchema>;

export const REGRESSION_SET_URL = new URL('coachMessages.jsonl', import.meta.url);

export function readLabelledMessages(path: string | URL): LabelledMessage[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => labelledMessageSchema.parse(JSON.parse(line)));
}
