import type { EvidenceRow } from '../types';

export const LABEL_EVIDENCE: Record<string, EvidenceRow> = {
  'rate-nausea': {
    title: 'Nausea in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Nausea was reported at some point by 44% of adults on Wegovy (16% on placebo) and 25% to 29% on Zepbound (8% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-vomiting': {
    title: 'Vomiting in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Vomiting was reported at some point by 24% of adults on Wegovy (6% on placebo) and 8% to 13% on Zepbound (2% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-diarrhoea': {
    title: 'Diarrhoea in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Diarrhoea was reported at some point by 30% of adults on Wegovy (16% on placebo) and 19% to 23% on Zepbound (8% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-constipation': {
    title: 'Constipation in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Constipation was reported at some point by 24% of adults on Wegovy (11% on placebo) and 11% to 17% on Zepbound (5% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-reflux': {
    title: 'Reflux in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Reflux was reported at some point by 5% of adults on Wegovy (3% on placebo) and 4% to 5% on Zepbound (2% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-bloating': {
    title: 'Bloating in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Bloating was reported at some point by 7% of adults on Wegovy (5% on placebo) and 3% to 4% on Zepbound (2% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-burping': {
    title: 'Burping in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Burping was reported at some point by 7% of adults on Wegovy (under 1% on placebo) and 4% to 5% on Zepbound (1% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-fatigue': {
    title: 'Tiredness in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Tiredness was reported at some point by 11% of adults on Wegovy (5% on placebo) and 5% to 7% on Zepbound (3% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-headache': {
    title: 'Headache in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Headache was reported at some point by 14% of adults on Wegovy (10% on placebo). The Zepbound label does not list it among common reactions.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-dizziness': {
    title: 'Dizziness in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Dizziness was reported at some point by 8% of adults on Wegovy (4% on placebo) and 4% to 5% on Zepbound (2% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-injection-site-reaction': {
    title: 'A site reaction in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'A site reaction was reported at some point by 1.4% of adults on Wegovy (1% on placebo) and 6% to 8% on Zepbound (2% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-abdominal-pain': {
    title: 'Stomach pain in the trials',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Stomach pain was reported at some point by 20% of adults on Wegovy (10% on placebo) and 9% to 10% on Zepbound (5% on placebo). The trials differ, so the figures do not rank the medicines.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'rate-wegovy-7-2-mg': {
    title: 'Skin sensations in a Wegovy trial',
    detail: 'Wegovy label · 72 weeks',
    finding:
      'Altered or painful skin sensation was reported by 6% and 22% of the two Wegovy groups, and 0.3% on placebo.',
    citation: 'Wegovy US prescribing information, June 2026',
    url: null,
  },
  'hair-semaglutide': {
    title: 'Hair loss on semaglutide',
    detail: 'Wegovy label',
    finding:
      'Hair loss was reported by 4% of women and 0.9% of men in the main trials, and 1% of people on placebo. The label links it to weight loss.',
    citation: 'Wegovy US prescribing information, June 2026',
    url: null,
  },
  'hair-tirzepatide': {
    title: 'Hair loss on tirzepatide',
    detail: 'Zepbound label',
    finding:
      'Hair loss was reported by 7.1% of women and 0.5% of men. The label links it to weight loss, and nobody on tirzepatide stopped because of it.',
    citation: 'Zepbound US prescribing information, August 2026',
    url: null,
  },
  'skin-not-in-labels': {
    title: 'What the labels say about skin',
    detail: 'Wegovy and Zepbound labels',
    finding: 'Neither label mentions loose skin or facial volume.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'gi-timing': {
    title: 'When side effects happen',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Stomach and bowel side effects cluster while treatment is being stepped up. They affected 73% on Wegovy and 56% on Zepbound, and led at most 4.3% to stop.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'self-care-dizziness': {
    title: 'Blood pressure and fluids',
    detail: 'Zepbound label',
    finding:
      'Low blood pressure can come with fluid loss, and was more common in people also treated for blood pressure.',
    citation: 'Zepbound US prescribing information, August 2026',
    url: null,
  },
  'self-care-injection-site': {
    title: 'Injection sites',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'The abdomen, thigh and upper arm are all permitted. The labels ask for a different site each time.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'red-flag-pancreatitis': {
    title: 'Pancreatitis warning',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Severe or lasting stomach pain, which may reach the back, needs urgent care. Pancreatitis affected 0.2% of people on Zepbound and 0.2% on placebo.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'red-flag-gallbladder': {
    title: 'Gallbladder warning',
    detail: 'Wegovy and Zepbound labels',
    finding:
      'Gallstones affected 1.6% on Wegovy (0.7% on placebo) and 1.1% on Zepbound (1% on placebo). Signs are upper stomach pain, fever, yellow skin or eyes and pale stools.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'red-flag-thyroid': {
    title: 'Thyroid warning',
    detail: 'Wegovy label',
    finding:
      'The boxed warning rests on tumours in rodents, and its relevance to people is unknown. Signs to report are a neck lump, lasting hoarseness and trouble swallowing.',
    citation: 'Wegovy US prescribing information, June 2026',
    url: null,
  },
  'red-flag-dehydration': {
    title: 'Dehydration warning',
    detail: 'Wegovy and Zepbound labels',
    finding: 'Vomiting, diarrhoea or nausea that does not stop can injure the kidneys.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
};
