import { buildLevelModel, DAY_MS } from '@evenweek/domain';
import { buildDoseLog, buildMedication, buildSymptomLog } from '@evenweek/domain/test';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as chartDrag from '@/design/charts/useChartDrag';
import * as haptics from '@/design/haptics';
import { ClockContext, createClock } from '@/services/clock';

import { getChartWindow } from './chartWindow';
import { LevelChart } from './LevelChart';

// These tests render the chart alone, because the router's testing library replaces Reanimated
// with a mock that runs no reactions.

const MONDAY_MS = Date.parse('2027-01-11T09:00Z');
/** Gives a plot of 360: 10 for each day from 14 December to 18 January. */
const CHART_WIDTH = 396;
const HIDDEN = { includeHiddenElements: true };

function advanceFrames(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(50));
}

/** Renders twelve Monday doses, with nausea and a meal on Wednesday 6 January. */
async function renderChart(): Promise<void> {
  const doses = Array.from({ length: 12 }, (_, index) =>
    buildDoseLog({ takenAtMs: MONDAY_MS - index * 7 * DAY_MS }),
  );
  const model = buildLevelModel(
    { medications: [buildMedication()], titrationSteps: [], doses },
    MONDAY_MS,
    'UTC',
  );
  const logs = {
    symptoms: [buildSymptomLog({ atMs: MONDAY_MS - 5 * DAY_MS })],
    protein: [{ localDate: '2027-01-06', proteinG: 82 }],
  };
  render(
    <GestureHandlerRootView>
      <ClockContext value={createClock({ getTimeZone: () => 'UTC', getRegion: () => 'GB' })}>
        <LevelChart
          model={model}
          chartWindow={getChartWindow(model, 'fourWeeks', null)}
          width={CHART_WIDTH}
          summary="Estimated medicine level"
          logs={logs}
          overlays={logs}
          overdueAtMs={null}
          onPan={jest.fn()}
        />
      </ClockContext>
    </GestureHandlerRootView>,
  );
  await advanceFrames();
}

async function dragCursorThrough(xs: number[]): Promise<void> {
  for (const x of xs) {
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { x },
    ]);
    await advanceFrames();
  }
}

beforeEach(() => jest.useFakeTimers({ now: MONDAY_MS }));
afterEach(() => jest.restoreAllMocks());

describe('LevelChart', () => {
  it('reads out the date, level, day and logs under the finger', async () => {
    await renderChart();

    await dragCursorThrough([235]);

    expect(screen.getByText('Wed 6 Jan · 74% · day 2', HIDDEN)).toBeOnTheScreen();
    expect(screen.getByText('Nausea · 82 g protein', HIDDEN)).toBeOnTheScreen();
  });

  it('moves the cursor to a dose that is tapped just before its peak', async () => {
    await renderChart();

    fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 207 }]);
    await advanceFrames();

    expect(screen.getByText('Mon 4 Jan · 100% · shot day', HIDDEN)).toBeOnTheScreen();
  });

  it('says that a future dose is only scheduled', async () => {
    await renderChart();

    await dragCursorThrough([358]);

    expect(screen.getByText('5 mg scheduled', HIDDEN)).toBeOnTheScreen();
  });

  it('renders the readout but not the chart during a drag', async () => {
    await renderChart();
    const chartHook = jest.spyOn(chartDrag, 'useChartDrag');
    const readoutHook = jest.spyOn(chartDrag, 'useCursorValue');

    await dragCursorThrough([100, 150, 200]);

    expect(readoutHook).toHaveBeenCalledTimes(3);
    expect(chartHook).not.toHaveBeenCalled();
  });

  it('ticks once as the cursor crosses a dose', async () => {
    const playHaptic = jest.spyOn(haptics, 'playHaptic');
    await renderChart();

    await dragCursorThrough([190, 200, 220, 230]);

    expect(playHaptic.mock.calls).toEqual([['tick']]);
  });

  it('lets a screen reader step to the previous day', async () => {
    await renderChart();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Sun 10 Jan, 43%, day 6',
    });
  });
});
