import { GUIDANCE_EVIDENCE } from './guidance';
import { LABEL_EVIDENCE } from './labels';
import { TRIAL_EVIDENCE } from './trials';
import type { EvidenceRow } from '../types';

/** Only findings whose figures were checked belong here. Answers can cite nothing else. */
export const EVIDENCE: Readonly<Record<string, EvidenceRow>> = {
  ...TRIAL_EVIDENCE,
  ...LABEL_EVIDENCE,
  ...GUIDANCE_EVIDENCE,
};
