import type { RedFlagSymptom } from '@evenweek/domain';

interface UrgentCareText {
  title: string;
  /** `emergencyNumber` completes "Call ...". */
  getMessage: (emergencyNumber: string) => string;
  /** Shown for a mild or moderate log. */
  caution: string;
}

/** The warning signs are those of the Wegovy and Zepbound US prescribing information, section 5. */
export const URGENT_CARE_TEXT: Record<RedFlagSymptom, UrgentCareText> = {
  abdominal_pain: {
    title: 'Get urgent medical care now',
    getMessage: (emergencyNumber) =>
      `Severe stomach pain on this medicine can come from the pancreas, gallbladder or bowel, and needs checking straight away. Call ${emergencyNumber} if it reaches your back or comes with vomiting, fever, a swollen belly or yellow skin or eyes. Tell them which medicine you take.`,
    caution: 'If the pain becomes severe, won’t go away or reaches your back, get urgent care.',
  },
  vomiting: {
    title: 'Get urgent medical care today',
    getMessage: (emergencyNumber) =>
      `Severe vomiting can dehydrate you and harm your kidneys, so contact your prescriber or an urgent care service now. Call ${emergencyNumber} if you can’t keep fluids down, feel faint or confused, are barely passing urine or have severe stomach pain. Tell them which medicine you take.`,
    caution: 'If it doesn’t stop, or you can’t keep fluids down, get urgent care.',
  },
};
