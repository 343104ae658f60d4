import type { EvidenceRow } from '../types';

export const GUIDANCE_EVIDENCE: Record<string, EvidenceRow> = {
  'exercise-guidance': {
    title: 'Joint advisory on exercise',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'The advisory recommends strength training 3 or more times a week and 150 minutes or more of moderate aerobic activity. Extra protein without strength training probably does not preserve muscle.',
    citation: 'Mozaffarian and others, American Journal of Clinical Nutrition, 2025',
    url: 'https://doi.org/10.1016/j.ajcnut.2025.04.023',
  },
  'protein-target': {
    title: 'Joint advisory on protein',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'The advisory describes 1.2 to 1.6 g of protein per kg a day as proposed during weight loss, or 80 to 120 g a day. Which body weight to use is unsettled, and it gives no amount for each meal.',
    citation: 'Mozaffarian and others, American Journal of Clinical Nutrition, 2025',
    url: 'https://doi.org/10.1016/j.ajcnut.2025.04.023',
  },
  'protein-limits': {
    title: 'Joint advisory on protein limits',
    detail: 'Expert opinion, not a trial · 2025',
    finding: 'The advisory says to avoid long periods at 2 g of protein per kg a day or more.',
    citation: 'Mozaffarian and others, American Journal of Clinical Nutrition, 2025',
    url: 'https://doi.org/10.1016/j.ajcnut.2025.04.023',
  },
  'energy-minimum': {
    title: 'Joint advisory on eating enough',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'These medicines cut energy intake by 16% to 39%. Shortfalls become more likely under 1,200 kcal a day for women or 1,800 for men. Iron, calcium, magnesium, zinc and several vitamins are at risk.',
    citation: 'Mozaffarian and others, American Journal of Clinical Nutrition, 2025',
    url: 'https://doi.org/10.1016/j.ajcnut.2025.04.023',
  },
  'gi-duration': {
    title: 'How long side effects last',
    detail: 'Expert consensus, citing trials · 2022',
    finding:
      'A typical spell of nausea lasted up to about 8 days, diarrhoea about 3 days and constipation 47 days. Nausea and diarrhoea mostly began in the first 4 to 5 weeks.',
    citation: 'Gorgojo-Martínez and others, Journal of Clinical Medicine, 2022',
    url: 'https://doi.org/10.3390/jcm12010145',
  },
  'self-care-nausea': {
    title: 'Expert guidance on nausea',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'Experts suggest a small breakfast and something small every 3 to 4 hours, eating slowly, and going easy on fatty, spicy or sweet food and strong smells.',
    citation:
      'Mozaffarian and others, American Journal of Clinical Nutrition, 2025; Gorgojo-Martínez and others, Journal of Clinical Medicine, 2022',
    url: 'https://doi.org/10.3390/jcm12010145',
  },
  'self-care-vomiting': {
    title: 'Expert guidance on vomiting',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'Experts suggest smaller portions, sips of clear fluid, and keeping drinks 30 to 60 minutes apart from meals if nausea persists.',
    citation:
      'Mozaffarian and others, American Journal of Clinical Nutrition, 2025; Gorgojo-Martínez and others, Journal of Clinical Medicine, 2022',
    url: 'https://doi.org/10.3390/jcm12010145',
  },
  'self-care-diarrhoea': {
    title: 'Expert guidance on diarrhoea',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'Experts suggest drinking plenty, and a spell with less fibre, dairy, coffee, alcohol, fizzy or sports drinks, sugar alcohols and fatty food.',
    citation:
      'Mozaffarian and others, American Journal of Clinical Nutrition, 2025; Gorgojo-Martínez and others, Journal of Clinical Medicine, 2022',
    url: 'https://doi.org/10.3390/jcm12010145',
  },
  'self-care-constipation': {
    title: 'Expert guidance on constipation',
    detail: 'Expert opinion, not a trial · 2025',
    finding: 'Experts suggest more fluid, more movement and a gradual rise in fibre from food.',
    citation:
      'Mozaffarian and others, American Journal of Clinical Nutrition, 2025; Gorgojo-Martínez and others, Journal of Clinical Medicine, 2022',
    url: 'https://doi.org/10.3390/jcm12010145',
  },
  'self-care-reflux': {
    title: 'Expert guidance on reflux',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'Experts suggest staying upright after meals, not eating near bedtime and keeping alcohol low.',
    citation:
      'Mozaffarian and others, American Journal of Clinical Nutrition, 2025; Gorgojo-Martínez and others, Journal of Clinical Medicine, 2022',
    url: 'https://doi.org/10.3390/jcm12010145',
  },
  'self-care-bloating-burping': {
    title: 'Guidance on bloating and burping',
    detail: 'Patient education, not a trial',
    finding:
      'Patient guides suggest slow, small, well-chewed meals, with fewer fizzy drinks, less gum and less fat.',
    citation: 'Patient education pages; no primary study',
    url: null,
  },
  'self-care-low-appetite': {
    title: 'Joint advisory on low appetite',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'The advisory suggests small meals at set times, with reminders, and eating protein first.',
    citation: 'Mozaffarian and others, American Journal of Clinical Nutrition, 2025',
    url: 'https://doi.org/10.1016/j.ajcnut.2025.04.023',
  },
  'self-care-fatigue-hair': {
    title: 'Joint advisory on deficiency',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'Unusual tiredness, heavy shedding, weakness, slow healing or unusual bruising can signal a shortage of nutrients.',
    citation: 'Mozaffarian and others, American Journal of Clinical Nutrition, 2025',
    url: 'https://doi.org/10.1016/j.ajcnut.2025.04.023',
  },
  'prescriber-alcohol': {
    title: 'Guidance on alcohol',
    detail: 'Expert opinion, not a trial · 2025',
    finding:
      'Alcohol can aggravate nausea and reflux, and is best kept to a minimum. The Wegovy and Zepbound labels set no drinking limit.',
    citation: 'Mozaffarian and others, American Journal of Clinical Nutrition, 2025',
    url: 'https://doi.org/10.1016/j.ajcnut.2025.04.023',
  },
  'hair-time-course': {
    title: 'Shedding after weight loss',
    detail: 'General dermatology, not a GLP-1 trial',
    finding:
      'Shedding after rapid weight loss tends to start 3 to 4 months later and settle within 6 to 9 months. Losing 50 to 100 hairs a day is normal.',
    citation: 'Consumer article citing the American Academy of Dermatology',
    url: null,
  },
  'fibre-reference-intake': {
    title: 'Reference intakes for fibre',
    detail: 'Institute of Medicine · 2005',
    finding:
      'Up to age 50 the reference is 25 g a day for women and 38 g for men. From 51 it is 21 g and 30 g.',
    citation: 'Institute of Medicine, Dietary Reference Intakes, 2005',
    url: 'https://doi.org/10.17226/10490',
  },
  'water-reference-intake': {
    title: 'Reference intakes for water',
    detail: 'European Food Safety Authority · 2010',
    finding:
      'Counting food and all drinks, the reference is 2 litres a day for women and 2.5 for men, in a moderate climate.',
    citation: 'EFSA Journal, 2010',
    url: 'https://doi.org/10.2903/j.efsa.2010.1459',
  },
  'water-glp-1-guidance': {
    title: 'Review of nutrition on weight medicines',
    detail: 'Expert review · 2024',
    finding:
      'The review suggests more than 2 to 3 litres of fluid a day for people on weight medicines.',
    citation: 'Almandoz and others, Obesity, 2024',
    url: 'https://doi.org/10.1002/oby.24067',
  },
};
