import type { EvidenceRow } from '../types';

export const TRIAL_EVIDENCE: Record<string, EvidenceRow> = {
  'weight-step-1': {
    title: 'STEP 1 trial',
    detail: '1,961 adults · 68 weeks · 2021',
    finding:
      'Adults on weekly semaglutide lost 14.9% of their weight on average over 68 weeks, and those on placebo 2.4%. On semaglutide, 86.4% lost at least 5% and 50.5% lost at least 15%. Both groups had lifestyle support.',
    citation: 'Wilding and others, New England Journal of Medicine, 2021',
    url: 'https://doi.org/10.1056/NEJMoa2032183',
  },
  'weight-step-5': {
    title: 'STEP 5 trial',
    detail: '304 adults · 104 weeks · 2022',
    finding:
      'After 104 weeks, adults on weekly semaglutide had lost 15.2% of their weight on average, and those on placebo 2.6%.',
    citation: 'Garvey and others, Nature Medicine, 2022',
    url: null,
  },
  'weight-surmount-1': {
    title: 'SURMOUNT-1 trial',
    detail: '2,539 adults · 72 weeks · 2022',
    finding:
      'Over 72 weeks, the tirzepatide groups lost between 15% and 20.9% of their weight on average, and the placebo group 3.1%. All groups had lifestyle support.',
    citation: 'Jastreboff and others, New England Journal of Medicine, 2022',
    url: 'https://doi.org/10.1056/NEJMoa2206038',
  },
  'weight-surmount-1-three-year': {
    title: 'SURMOUNT-1, long-term results',
    detail: '1,032 adults · 176 weeks · 2025',
    finding:
      'Adults with prediabetes who were followed for 176 weeks on tirzepatide were between 12.3% and 19.7% lighter, against 1.3% on placebo.',
    citation: 'Jastreboff and others, New England Journal of Medicine, 2025',
    url: 'https://doi.org/10.1056/NEJMoa2410819',
  },
  'weight-surmount-5': {
    title: 'SURMOUNT-5 head-to-head trial',
    detail: '751 adults · 72 weeks · 2025',
    finding:
      'Over 72 weeks, average loss was 20.2% on tirzepatide and 13.7% on semaglutide. Participants knew which medicine they had.',
    citation: 'Aronne and others, New England Journal of Medicine, 2025',
    url: null,
  },
  'weight-scale': {
    title: 'SCALE trial',
    detail: '3,731 adults · 56 weeks · 2015',
    finding:
      "In the label's analysis, adults on daily liraglutide lost 7.4% of their weight on average over 56 weeks, and those on placebo 3%.",
    citation:
      'Pi-Sunyer and others, New England Journal of Medicine, 2015; Saxenda US prescribing information',
    url: null,
  },
  'weight-oasis-4': {
    title: 'OASIS 4 trial',
    detail: '307 adults · 64 weeks · 2025',
    finding:
      "In the label's analysis, adults on the daily Wegovy tablet lost 13.6% of their weight on average over 64 weeks, and those on placebo 2.4%.",
    citation:
      'Wharton and others, New England Journal of Medicine, 2025; Wegovy US prescribing information, June 2026',
    url: null,
  },
  'weight-attain-1': {
    title: 'ATTAIN-1 trial',
    detail: '3,127 adults · 72 weeks · 2025',
    finding:
      'Over 72 weeks, the orforglipron groups lost between 7.5% and 11.2% of their weight on average, and the placebo group 2.1%.',
    citation: 'Wharton and others, New England Journal of Medicine, 2025',
    url: null,
  },
  'weight-type-2-diabetes': {
    title: 'STEP 2 and SURMOUNT-2 trials',
    detail: '807 and 938 adults with type 2 diabetes',
    finding:
      'With type 2 diabetes, average loss was 9.6% over 68 weeks on semaglutide, and 12.8% to 14.7% over 72 weeks on tirzepatide. That is less than in people without diabetes.',
    citation: 'Wegovy and Zepbound US prescribing information, 2026',
    url: null,
  },
  'plateau-semaglutide': {
    title: 'SELECT trial',
    detail: '17,604 adults · 208 weeks · 2024',
    finding:
      'In adults with heart and circulatory disease on semaglutide, weight fell for about 65 weeks and then held until week 208, at 10.2% below the start.',
    citation: 'Ryan and others, Nature Medicine, 2024',
    url: null,
  },
  'plateau-tirzepatide': {
    title: 'SURMOUNT-1 plateau analysis',
    detail: 'Analysis after the trial · 2025',
    finding:
      'On tirzepatide, the typical time to a plateau was 24.3 to 36.1 weeks, and later for people who started heavier. About 88% to 90% had reached one by week 72.',
    citation: 'Horn and others, Clinical Obesity, 2025',
    url: 'https://doi.org/10.1111/cob.12734',
  },
  'slow-response-tirzepatide': {
    title: 'SURMOUNT-1 slow starters',
    detail: '1,545 adults · 72 weeks · 2025',
    finding:
      'At week 12, 18% of people on tirzepatide had lost under 5%. Of those, 70% reached 5% by week 24 and 90% by week 72.',
    citation: 'Ard and others, Diabetes, Obesity and Metabolism, 2025',
    url: 'https://doi.org/10.1111/dom.16554',
  },
  'slow-response-liraglutide': {
    title: 'SCALE early response analysis',
    detail: 'Trial completers · 56 weeks · 2016',
    finding:
      'On liraglutide, 22.7% had lost under 4% at week 16. They averaged a 3% loss at week 56, and the others 10.8%.',
    citation: 'Fujioka and others, Obesity, 2016',
    url: 'https://doi.org/10.1002/oby.21629',
  },
  'lean-mass-step-1': {
    title: 'STEP 1 body scan study',
    detail: '140 adults · 68 weeks · 2021',
    finding:
      'On semaglutide, 62% of the weight lost was fat and 38% was lean tissue, which includes water and organs as well as muscle. Lean tissue rose as a share of body weight.',
    citation: 'Wilding and others, Journal of the Endocrine Society, 2021',
    url: 'https://doi.org/10.1210/jendso/bvab048.030',
  },
  'lean-mass-surmount-1': {
    title: 'SURMOUNT-1 body scan study',
    detail: '160 adults · 72 weeks · 2025',
    finding:
      'About three quarters of the weight lost was fat and one quarter was lean tissue, on tirzepatide and on placebo alike. Lean tissue includes water and organs as well as muscle.',
    citation: 'Look and others, Diabetes, Obesity and Metabolism, 2025',
    url: 'https://doi.org/10.1111/dom.16275',
  },
  'exercise-s-lite': {
    title: 'S-LiTE exercise trial',
    detail: '195 adults · one year · 2021',
    finding:
      'A year after a diet, compared with placebo, body fat was 1.7 percentage points lower with exercise, 1.9 with liraglutide and 3.9 with both. The programme was mainly aerobic.',
    citation: 'Lundgren and others, New England Journal of Medicine, 2021',
    url: 'https://doi.org/10.1056/NEJMoa2028198',
  },
  'exercise-s-lite-follow-up': {
    title: 'S-LiTE follow-up',
    detail: '109 adults · a year after stopping · 2024',
    finding:
      'A year after all treatment ended, people who had exercised alongside liraglutide were 5.1 kg lighter than those who had only had the medicine.',
    citation: 'Jensen and others, eClinicalMedicine, 2024',
    url: 'https://doi.org/10.1016/j.eclinm.2024.102475',
  },
  'exercise-bone-density': {
    title: 'S-LiTE bone study',
    detail: '195 adults · 52 weeks · 2024',
    finding:
      'Over 52 weeks, hip and spine density fell on liraglutide alone. With exercise added, density held, although more weight was lost.',
    citation: 'Jensen and others, JAMA Network Open, 2024',
    url: 'https://doi.org/10.1001/jamanetworkopen.2024.16775',
  },
  'stopping-step-1-extension': {
    title: 'STEP 1 extension',
    detail: '327 adults · a year after stopping · 2022',
    finding:
      'People had lost 17.3% on semaglutide. A year after both the medicine and lifestyle support ended, about two thirds had returned, leaving them 5.6% lighter than at the start.',
    citation: 'Wilding and others, Diabetes, Obesity and Metabolism, 2022',
    url: 'https://doi.org/10.1111/dom.14725',
  },
  'stopping-surmount-4': {
    title: 'SURMOUNT-4 trial',
    detail: '670 adults · 88 weeks · 2024',
    finding:
      'People lost 20.9% in 36 weeks on tirzepatide. Those moved to placebo gained 14% over the next 52 weeks, and ended 9.9% lighter than at the start.',
    citation: 'Aronne and others, JAMA, 2024',
    url: 'https://doi.org/10.1001/jama.2023.24945',
  },
  'stopping-regain-rate': {
    title: 'Review of regain after stopping',
    detail: '37 studies · 9,341 adults · 2026',
    finding:
      'Across 37 studies of weight medicines, weight returned at about 0.4 kg a month after stopping, and 0.8 kg a month after semaglutide or tirzepatide.',
    citation: 'West and others, BMJ, 2026',
    url: null,
  },
  'skin-bariatric-survey': {
    title: 'Survey after weight-loss surgery',
    detail: '360 adults · indirect evidence · 2013',
    finding:
      'After weight-loss surgery, excess skin was mostly on the abdomen, upper arms and buttocks, and was worse after losing over 50 kg than under 20 kg. These were not people on GLP-1 medicines.',
    citation: 'Journal of Plastic, Reconstructive and Aesthetic Surgery, 2013',
    url: 'https://doi.org/10.1016/j.bjps.2013.03.016',
  },
  'face-volume-imaging': {
    title: 'Facial scan study',
    detail: '20 adults · weak evidence · 2025',
    finding:
      'Scans of 20 people on GLP-1 medicines showed about 7% less mid-face volume for each 10 kg lost, mainly fat near the surface. There was no comparison group.',
    citation: 'Sharma and others, Otolaryngology–Head and Neck Surgery, 2025',
    url: null,
  },
  'gi-severity': {
    title: 'STEP 1 to 3 side effect analysis',
    detail: '2,117 adults · 68 weeks · 2022',
    finding:
      'On semaglutide, 98.1% of stomach and bowel side effects were mild or moderate. They explained under 1 percentage point of the weight lost.',
    citation: 'Wharton and others, Diabetes, Obesity and Metabolism, 2022',
    url: 'https://doi.org/10.1111/dom.14551',
  },
  'cycle-luteal-intake': {
    title: 'Review of eating across the cycle',
    detail: '330 women · 2025',
    finding:
      'Women ate 168 kcal a day more, on average, after ovulation than before it. They were not on GLP-1 medicines, and study methods varied.',
    citation: 'Tucker and others, Nutrition Reviews, 2025',
    url: 'https://doi.org/10.1093/nutrit/nuae093',
  },
  'cycle-phase-length': {
    title: 'Study of cycle length',
    detail: '612,613 cycles · 2019',
    finding:
      'The average cycle lasted 29.3 days, of which 12.4 came after ovulation. Both varied widely.',
    citation: 'Bull and others, npj Digital Medicine, 2019',
    url: 'https://doi.org/10.1038/s41746-019-0152-7',
  },
};
