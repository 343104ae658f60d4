import type { CoachTopic } from '../types';

export const WEIGHT_TOPICS: readonly CoachTopic[] = [
  {
    id: 'plateau',
    question: 'Why has my weight stalled?',
    answer: [
      {
        pregnant:
          "Weight loss isn't the aim while you're pregnant or breastfeeding. Your midwife or prescriber is the one to guide you on weight.",
        tirzepatide:
          "Stalls are normal, and they don't mean you've done anything wrong. On tirzepatide, people typically levelled off after 24.3 to 36.1 weeks, and nearly all had by week 72. [plateau-tirzepatide]",
        semaglutide:
          "Stalls are normal, and they don't mean you've done anything wrong. In a large semaglutide trial, weight fell for about 65 weeks and then held. [plateau-semaglutide]",
        otherwise:
          "Stalls are normal, and they don't mean you've done anything wrong. I have no plateau trial for {medicine}, but on semaglutide weight fell for about 65 weeks and then held. [plateau-semaglutide]",
      },
      "You're {weeksOnMedicine} in and down {weightLost}. A few flat weeks is often just water, so watch the monthly trend and your waist. If it lasts, take it to your prescriber.",
    ],
    more: [
      'A lighter body uses less energy, so the same eating eventually holds your weight instead of lowering it. Holding a loss is the medicine still working.',
      'It can help to log everything for a week, drinks included, and to keep up protein and strength training. Eating much less tends to cost muscle.',
    ],
    relatedIds: ['tracking-progress', 'strength-training'],
  },
  {
    id: 'expected-weight-loss',
    question: 'How much weight will I lose?',
    answer: [
      {
        pregnant:
          "Weight loss isn't the aim while you're pregnant or breastfeeding. Your midwife or prescriber is the one to guide you on weight.",
        tirzepatide:
          'In the main tirzepatide trial, people lost 15% to 20.9% of their weight on average over 72 weeks. [weight-surmount-1]',
        orforglipron:
          'In the main orforglipron trial, people lost 7.5% to 11.2% of their weight on average over 72 weeks. [weight-attain-1]',
        tablet:
          'In a trial of the Wegovy tablet, people lost 13.6% of their weight on average over 64 weeks. Other tablets may differ. [weight-oasis-4]',
        semaglutide:
          'In the main semaglutide weight trial, people lost 14.9% of their weight on average over 68 weeks. [weight-step-1]',
        liraglutide:
          'In the main liraglutide weight trial, people lost 7.4% of their weight on average over 56 weeks. [weight-scale]',
        otherwise:
          'I have no checked weight trial for {medicine}. On semaglutide, people lost 14.9% on average over 68 weeks, but that may not carry over. [weight-step-1]',
      },
      "That's an average over more than a year, not a forecast, and people vary a lot. You're {weeksOnMedicine} in and down {weightLost}, which is {weightLostPercent}.",
    ],
    more: [
      'Everyone in those trials also had help with food and activity, and the averages include people who stopped early. Loss is usually quickest in the first months and then slows.',
    ],
    relatedIds: ['plateau', 'my-progress'],
  },
  {
    id: 'slow-response',
    question: 'Why am I not losing weight yet?',
    answer: [
      {
        pregnant:
          "Weight loss isn't the aim while you're pregnant or breastfeeding. Your midwife or prescriber is the one to guide you on weight.",
        tirzepatide:
          'A slow start is common. On tirzepatide, 18% of people had lost under 5% at week 12, and 90% of them got there by week 72. [slow-response-tirzepatide]',
        liraglutide:
          "A slow start happens. On liraglutide, 22.7% of people had lost under 4% at week 16. They tended to lose less overall, so it's worth raising with your prescriber. [slow-response-liraglutide]",
        otherwise:
          'A slow start is common. I have no such analysis for {medicine}, but on tirzepatide 18% of people had lost under 5% at week 12, and most caught up later. [slow-response-tirzepatide]',
      },
      "You're {weeksOnMedicine} in. Regular meals with protein, and an honest week of logging, give you and your prescriber something solid to look at.",
    ],
    more: [
      "People respond very differently, and it isn't a matter of willpower. Smaller portions, quieter cravings or a looser waistband often show up before the scale moves.",
    ],
    relatedIds: ['expected-weight-loss', 'tracking-progress'],
  },
  {
    id: 'weight-fluctuation',
    question: 'Why did my weight go up overnight?',
    answer: [
      'A quick rise is nearly always water and food passing through, not fat. Salt, constipation, a hard workout, travel and periods can all do it. That is general physiology rather than a trial finding.',
      "Your last weight was {latestWeight}. Since you started, you're down {weightLost}. Judge it by the trend over a month.",
    ],
    more: [
      'Gaining fat takes a large surplus over many days. If weight climbs quickly with swollen ankles or breathlessness, get medical care the same day.',
    ],
    relatedIds: ['tracking-progress', 'constipation'],
  },
  {
    id: 'rapid-weight-loss',
    question: 'Am I losing weight too fast?',
    answer: [
      "The first weeks are often quick, partly from water. I have no trial that sets a safe speed, so the better test is whether you're eating enough. Shortfalls get more likely under 1,200 kcal a day for women or 1,800 for men. [energy-minimum]",
      "You're down {weightLost} in {weeksOnMedicine}. If you feel weak, can't manage meals or are worried by the pace, tell your prescriber.",
    ],
    more: [
      'Fast loss can bring more hair shedding and muscle loss, and gallstones are a known risk on these medicines. Regular meals, protein and strength training are the things in your hands. [red-flag-gallbladder]',
    ],
    relatedIds: ['calories', 'muscle-loss'],
  },
  {
    id: 'my-progress',
    question: 'How much have I lost so far?',
    answer: [
      '{progressSummary} Your goal of {goalWeight} is {weightToGoal} away.',
      'The Progress tab shows the whole trend, with your waist and strength beside it.',
    ],
    more: [
      'I compare your latest weight with the first one you logged. A single reading can be thrown by water, so the trend is the fairer guide.',
    ],
    relatedIds: ['expected-weight-loss', 'week-summary'],
  },
  {
    id: 'tracking-progress',
    question: 'How often should I weigh myself?',
    answer: [
      "Weekly is plenty for most people, at the same time of day on the same scale. Daily is fine if the ups and downs don't bother you. I know of no trial that settles it for people on {medicine}.",
      'Your waist, your strength, your steps and how clothes fit often show what the scale misses, and Progress can chart most of them.',
    ],
    more: [
      "Home body fat readings swing with how much you've drunk, so treat them as rough. If weighing is spoiling your day, it's fine to take a break from it.",
    ],
    relatedIds: ['weight-fluctuation', 'my-progress'],
  },
  {
    id: 'goal-weight',
    question: 'How do I choose a goal weight?',
    answer: [
      {
        pregnant:
          "Your weight goal is paused while you're pregnant or breastfeeding. Your midwife or prescriber is the one to guide you on weight.",
        otherwise:
          "A good goal is one you can live at, and it's best agreed with your prescriber. Yours is set to {goalWeight}, and you can change it in Settings.",
      },
      "BMI is only a rough guide, as it can't tell muscle from fat. No trial can name the right weight for you.",
    ],
    more: [
      'Your goal also sets your protein target in Evenweek. Many people find a near milestone, or something they want to be able to do, more motivating than a distant number.',
    ],
    relatedIds: ['maintenance', 'expected-weight-loss'],
  },
  {
    id: 'compare-medicines',
    question: 'How do the medicines compare?',
    answer: [
      'In a 72-week head-to-head trial, people lost 20.2% of their weight on tirzepatide and 13.7% on semaglutide, on average. Tirzepatide is in Mounjaro and Zepbound, and semaglutide is in Wegovy, Ozempic and Rybelsus. [weight-surmount-5]',
      "Averages don't say which suits one person. That choice belongs to you and your prescriber.",
    ],
    more: [
      "In separate trials, the average was 7.4% on liraglutide, 13.6% on the Wegovy tablet and up to 11.2% on orforglipron. Separate trials can't be compared directly. [weight-scale] [weight-oasis-4] [weight-attain-1]",
    ],
    relatedIds: ['expected-weight-loss', 'side-effects-overview'],
  },
  {
    id: 'diabetes-weight-loss',
    question: 'Do people with diabetes lose less?',
    answer: [
      'On average, yes, though it still works. With type 2 diabetes, people lost 9.6% on semaglutide and 12.8% to 14.7% on tirzepatide, over more than a year. [weight-type-2-diabetes]',
      'So go easy on comparing yourself with others. Anything about your blood sugar or diabetes treatment is for your prescriber.',
    ],
    more: [
      "Why isn't settled. If you ever feel shaky, sweaty or confused, treat it as low blood sugar and get help.",
    ],
    relatedIds: ['expected-weight-loss', 'fibre'],
  },
  {
    id: 'after-stopping',
    question: 'What happens after stopping?',
    answer: [
      {
        tirzepatide:
          'Appetite returns, and for most people some weight does too. In a tirzepatide trial, people who stopped gained 14% in 52 weeks, but were still 9.9% lighter than when they began. [stopping-surmount-4]',
        semaglutide:
          "Appetite returns, and for most people some weight does too. A year after stopping semaglutide, people had regained about two thirds of what they'd lost. [stopping-step-1-extension]",
        otherwise:
          'Appetite returns, and for most people some weight does too. I have no stopping trial for {medicine}, but across 37 studies weight came back at about 0.4 kg a month. [stopping-regain-rate]',
      },
      "That's biology, not failure, and exercise seems to soften it. Whether, when and how to stop is for you and your prescriber.",
    ],
    more: [
      "In a liraglutide trial, people who had also exercised were 5.1 kg lighter a year after treatment ended than those who hadn't. The habits you build now are the part you keep. [exercise-s-lite-follow-up]",
    ],
    relatedIds: ['maintenance', 'strength-training'],
  },
  {
    id: 'maintenance',
    question: 'How do I keep the weight off?',
    answer: [
      "Exercise has the best evidence. A year after treatment ended, people who had exercised alongside liraglutide were 5.1 kg lighter than those who'd only had the medicine. [exercise-s-lite-follow-up]",
      'Regular meals built on protein and fibre, and a weekly weigh-in, are sensible too. Your current targets are {proteinTarget} of protein and {fibreTarget} of fibre.',
    ],
    more: [
      'A quiet appetite is a good time to practise, so that the routine is already there if hunger grows. Agree with your prescriber how much regain should prompt a chat.',
    ],
    relatedIds: ['after-stopping', 'strength-training'],
  },
  {
    id: 'long-term-use',
    question: 'What is known about long-term use?',
    answer: [
      {
        tirzepatide:
          'The longest tirzepatide results I have run to 176 weeks, when people were still 12.3% to 19.7% lighter. [weight-surmount-1-three-year]',
        otherwise:
          'The longest results I have are for semaglutide. Over 208 weeks, people stayed 10.2% lighter on average. [plateau-semaglutide]',
      },
      'No trial yet covers decades of use for weight. How long you stay on {medicine} is something to review with your prescriber.',
    ],
    more: [
      "In the trials, weight levelled off and then held while treatment continued. In a 104-week semaglutide trial the average loss was 15.2%, so the effect didn't wear off. [weight-step-5]",
    ],
    relatedIds: ['after-stopping', 'serious-risks'],
  },
];
