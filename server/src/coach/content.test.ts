import {
  chatMessageSchema,
  createCoachMessage,
  DEFAULT_PREFERENCES,
  DIETS,
  MEDICINE_PRODUCTS,
} from '@evenweek/domain';
import { buildMedication, buildProfile } from '@evenweek/domain/test';
import { describe, expect, it } from 'vitest';

import { answerTopic } from './answers/answerTopic';
import { RESTAURANT_KINDS } from './answers/parseQuestion';
import { CITATION } from './answers/renderPassages';
import { TOPIC_CUES } from '../../content/coach/cues';
import { EVIDENCE } from '../../content/coach/evidence';
import topicModel from '../../content/coach/topicModel.generated.json';
import { COACH_TOPICS } from '../../content/coach/topics';
import { buildCoachContext, sendMessages } from '../../test/coachContext';

const FIGURE = /\b\d+(?:[.,]\d+)*|\b(?:one|two|three) (?:quarter|third)s?/g;

function listFigures(text: string): string[] {
  return text.replace(/GLP-1/g, '').match(FIGURE) ?? [];
}

const paragraphs = COACH_TOPICS.flatMap(({ id, answer, more }) =>
  [...answer, ...more]
    .flatMap((passage) => (typeof passage === 'string' ? [passage] : Object.values(passage)))
    .map((text) => ({ id, text })),
);

describe('the topics', () => {
  it('number at least 60', () => {
    expect(COACH_TOPICS.length).toBeGreaterThanOrEqual(60);
  });

  it('each have cues', () => {
    expect(Object.keys(TOPIC_CUES).sort()).toEqual(COACH_TOPICS.map(({ id }) => id).sort());
  });

  it('relate only to topics that exist', () => {
    expect(
      COACH_TOPICS.flatMap(({ relatedIds }) => relatedIds).filter((id) => !(id in TOPIC_CUES)),
    ).toEqual([]);
  });

  it('take every figure from an evidence row that the same paragraph cites', () => {
    const unsourcedFigures = paragraphs.flatMap(({ id, text }) => {
      const findings = [...text.matchAll(CITATION)].map(
        ([, rowId = '']) => EVIDENCE[rowId]?.finding,
      );
      const sourcedFigures = listFigures(findings.join(' '));
      return listFigures(text.replace(CITATION, ''))
        .filter((figure) => !sourcedFigures.includes(figure))
        .map((figure) => `${id}: ${figure}`);
    });

    expect(unsourcedFigures).toEqual([]);
  });

  it('are each reached by their own suggested question', () => {
    expect(COACH_TOPICS.map(({ question }) => sendMessages([question]).topicId)).toEqual(
      COACH_TOPICS.map(({ id }) => id),
    );
  });

  const members = {
    'before onboarding': {
      profile: null,
      medications: [],
      doses: [],
      firstWeight: null,
      latestWeight: null,
    },
    'with limits': {
      profile: buildProfile({
        hasProteinLimit: true,
        hasFluidLimit: true,
        isPregnantOrBreastfeeding: true,
      }),
    },
    ...Object.fromEntries(
      MEDICINE_PRODUCTS.map(({ id, name, ingredient, route, frequency }) => [
        `on ${id}`,
        { medications: [buildMedication({ name, ingredient, route, frequency })] },
      ]),
    ),
  };

  it.each(Object.entries(members))(
    'give a complete, storable answer to a member %s',
    (_, records) => {
      const context = buildCoachContext(records);

      const replies = COACH_TOPICS.flatMap((topic) =>
        (['answer', 'more'] as const).map((part) => answerTopic(topic, part, context, '')),
      );

      for (const reply of replies) {
        expect(reply.text, String(reply.topicId)).toMatch(/^[^{}[\]]{20,}$/);
        chatMessageSchema.parse(
          createCoachMessage({ id: 'id', channel: 'text', createdAtMs: 0 }, reply),
        );
      }
    },
  );
});

describe('the restaurants', () => {
  it('number at least 15', () => {
    expect(RESTAURANT_KINDS.length).toBeGreaterThanOrEqual(15);
  });

  it.each(DIETS)('each give two or three orders on the diet "%s"', (diet) => {
    const orderCounts = RESTAURANT_KINDS.map(({ cues }) => {
      const reply = sendMessages([`What can I order? ${cues.split(/[,|]/)[0]}`], {
        preferences: { ...DEFAULT_PREFERENCES, diet },
      });
      return reply.text.split('•').length - 1;
    });

    expect(orderCounts.filter((count) => count < 2 || count > 3)).toEqual([]);
  });
});

describe('the topic classifier', () => {
  it('has a label for every topic, or that topic could never be selected', () => {
    expect(topicModel.labels).toEqual(expect.arrayContaining(COACH_TOPICS.map(({ id }) => id)));
  });
});
