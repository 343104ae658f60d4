import { readFileSync } from 'node:fs';

import { triageByRules } from '@evenweek/domain';

import { COACH_TOPICS } from '../content/coach/topics';
import { readLabelledMessages, REGRESSION_SET_URL } from '../test/labelledMessages';

export interface Example {
  text: string;
  /** One safety topic, or every acceptable coaching topic. */
  topicIds: readonly string[];
}

const HEADING_PREFIX = '# ';

/** Each line of the file is a message of the topic named by the `# topic-id` line above it. */
function readWrittenExamples(fileName: string): Example[] {
  const sections = readFileSync(new URL(`coach/${fileName}`, import.meta.url), 'utf8')
    .split(new RegExp(`^${HEADING_PREFIX}`, 'm'))
    .slice(1);
  return sections.flatMap((section) => {
    const [topicId = '', ...texts] = section.trim().split('\n');
    return texts.map((text) => ({ text, topicIds: [topicId] }));
  });
}

/** The regression set gives only the type of a safety message, so its topic comes from the rules. */
function readRegressionExamples(): Example[] {
  return readLabelledMessages(REGRESSION_SET_URL)
    .filter(({ previousText }) => !previousText)
    .flatMap(({ text, expectedType, expectedTopics }): Example[] => {
      if (expectedType === 'ordinary') return [{ text, topicIds: expectedTopics ?? [] }];
      const triage = triageByRules(text);
      return triage?.replyType === expectedType ? [{ text, topicIds: [triage.topicId] }] : [];
    });
}

export function readExamples(): Example[] {
  return [
    ...['urgent.txt', 'prescriber.txt', 'ordinary.txt'].flatMap(readWrittenExamples),
    ...readRegressionExamples(),
    ...COACH_TOPICS.map(({ id, question }) => ({ text: question, topicIds: [id] })),
  ];
}
