import { describe, expect, it } from 'vitest';

import { buildTimeline } from './timeline';
import { buildMeasurement } from '../../test/recordBuilders';
import { listDates } from '../time';

const TODAY = '2027-01-11';

function createWeights(dates: string[]) {
  return dates.map((localDate) => buildMeasurement({ localDate }));
}

describe('buildTimeline', () => {
  it('starts at the first entry in the range', () => {
    const timeline = buildTimeline(
      createWeights(['2026-10-01', '2026-11-07']),
      '2026-10-12',
      TODAY,
    );

    expect(timeline.period).toEqual({ startDate: '2026-11-07', endDate: TODAY });
  });

  it('spans a week for a single weigh-in today', () => {
    expect(buildTimeline(createWeights([TODAY]), null, TODAY).period.startDate).toBe('2027-01-05');
  });

  it('includes an entry dated tomorrow', () => {
    expect(buildTimeline(createWeights(['2027-01-12']), null, TODAY).series.weight_kg).toHaveLength(
      1,
    );
  });

  it('plots no trend point before the range', () => {
    const timeline = buildTimeline(
      createWeights(['2026-10-10', '2026-10-13']),
      '2026-10-12',
      TODAY,
    );

    expect(timeline.weightTrend.map((point) => point.localDate)).toEqual(['2026-10-13']);
  });

  it('limits twenty years of daily weigh-ins to 150 points', () => {
    const timeline = buildTimeline(createWeights(listDates('2007-01-01', 7300)), null, TODAY);

    expect(timeline.series.weight_kg).toHaveLength(150);
  });
});
