import { runInNewContext } from 'node:vm';

import {
  buildSurfaceSnapshot,
  createSignedOutSnapshot,
  DAY_MS,
  type ExternalDose,
  type SurfaceSnapshot,
} from '@evenweek/domain';
import { buildDoseLog, buildMedication } from '@evenweek/domain/test';
import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { createWidgetTaskHandler } from './androidSurfaces';
import { IosDoseWidget, type IosWidgetProps } from './IosDoseWidget';
import { createIosSurfaces } from './iosSurfaces';

const MONDAY_MS = Date.parse('2027-01-11T09:00Z');
const OFFER = { accountId: 'account', medicationId: 'medication', doseMg: 5 };
const SNAPSHOT = buildSurfaceSnapshot({
  accountId: OFFER.accountId,
  history: {
    medications: [buildMedication()],
    titrationSteps: [],
    doses: [buildDoseLog({ takenAtMs: MONDAY_MS - 7 * DAY_MS })],
  },
  proteinTodayG: 45,
  proteinTargetG: 90,
  hasPendingDose: false,
  nowMs: MONDAY_MS,
  timeZone: 'UTC',
});

interface WidgetNode {
  type: unknown;
  props: {
    children?: unknown;
    text?: string;
    clickAction?: string;
    clickActionData?: Record<string, unknown>;
    onPress?: () => IosWidgetProps;
  };
}

/** Flattens an element tree. `expand` is called for each element and returns what it contains. */
function listNodes(value: unknown, expand: (node: WidgetNode) => unknown): WidgetNode[] {
  if (Array.isArray(value)) return value.flatMap((item) => listNodes(item, expand));
  if (typeof value !== 'object' || value === null) return [];
  return [value as WidgetNode, ...listNodes(expand(value as WidgetNode), expand)];
}

function listTexts(nodes: WidgetNode[]): unknown[] {
  return nodes
    .map(({ props }) => props.text ?? props.children)
    .filter((text) => typeof text === 'string');
}

beforeEach(() => jest.useFakeTimers({ now: MONDAY_MS }));

describe('iOS', () => {
  function setUp(widgetFamily = 'systemMedium') {
    const storage = {
      props: {} as IosWidgetProps,
      doses: new Map<string, string>(),
      snapshotJson: '',
    };
    const subscription = { remove: () => undefined };
    const surfaces = createIosSurfaces({
      doseQueue: {
        publishSnapshot: (json) => (storage.snapshotJson = json),
        readDoses: () => [...storage.doses.values()],
        removeDoses: (ids) => ids.forEach((id) => storage.doses.delete(id)),
        addListener: () => subscription,
      },
      widget: {
        getTimeline: async () => [{ date: new Date(), props: storage.props }],
        updateSnapshot: (props) => (storage.props = props),
      },
      addWidgetTapListener: () => subscription,
    });

    /** Evaluates the built widget as its extension does: alone, with only @expo/ui and a JSX runtime as globals. */
    function renderNodes(): WidgetNode[] {
      const createNode = (type: unknown, props: object) => ({ type, props });
      const render = runInNewContext(`(${IosDoseWidget})`, {
        ...swiftUi,
        ...modifiers,
        Date,
        _jsx: createNode,
        _jsxs: createNode,
      });
      return listNodes(render(storage.props, { widgetFamily }), ({ props }) => props.children);
    }

    function tapButton(): void {
      const button = renderNodes().find(({ props }) => props.onPress);
      storage.props = {
        ...storage.props,
        ...JSON.parse(JSON.stringify(button?.props.onPress?.() ?? {})),
      };
    }

    return { storage, surfaces, tapButton, renderTexts: () => listTexts(renderNodes()) };
  }

  test.each(['systemSmall', 'systemMedium'])(
    '%s shows the countdown, site, protein and amount',
    async (family) => {
      const { surfaces, renderTexts } = setUp(family);

      await surfaces.publishSnapshot(SNAPSHOT);

      expect(renderTexts()).toEqual([
        'Shot due today',
        'Mounjaro 5 mg',
        'Next site: Abdomen, right',
        '45 of 90 g protein',
        'Log 5 mg',
      ]);
    },
  );

  test('the widget renders before the app has published anything', () => {
    expect(setUp().renderTexts()).toEqual(['Evenweek']);
  });

  test('a double tap queues one dose, with the time of the tap', async () => {
    const { surfaces, tapButton } = setUp();
    await surfaces.publishSnapshot(SNAPSHOT);

    tapButton();
    tapButton();

    expect(await surfaces.readQueuedDoses()).toEqual([
      { ...OFFER, id: expect.any(String), takenAtMs: MONDAY_MS, source: 'widget' },
    ]);
  });

  test('days after a tap that the app has not read, the dose is not shown as overdue', async () => {
    const { surfaces, tapButton, renderTexts } = setUp();
    await surfaces.publishSnapshot(SNAPSHOT);
    tapButton();

    jest.setSystemTime(MONDAY_MS + 3 * DAY_MS);

    expect(renderTexts().slice(0, 2)).toEqual(['Shot logged', 'Mounjaro 5 mg · Mon 11 Jan']);
  });

  test('signing out keeps an unread tap, and shows nothing of it', async () => {
    const { surfaces, tapButton, renderTexts } = setUp();
    await surfaces.publishSnapshot(SNAPSHOT);
    tapButton();

    await surfaces.publishSnapshot(createSignedOutSnapshot());

    expect(await surfaces.readQueuedDoses()).toHaveLength(1);
    expect(renderTexts()).toEqual(['You’re signed out', 'Open Evenweek and sign in to log a dose']);
  });

  test('removing a widget tap leaves a dose from Siri in its queue', async () => {
    const { storage, surfaces, tapButton } = setUp();
    const siriDose = { ...OFFER, id: 'siri', takenAtMs: MONDAY_MS, source: 'voice' };
    await surfaces.publishSnapshot(SNAPSHOT);
    tapButton();
    const [widgetTap] = await surfaces.readQueuedDoses();
    storage.doses.set(siriDose.id, JSON.stringify(siriDose));

    await surfaces.removeQueuedDoses([widgetTap.id]);

    expect(await surfaces.readQueuedDoses()).toEqual([siriDose]);
  });

  test('an invalid queued dose does not hide a valid one', async () => {
    const { storage, surfaces } = setUp();
    const watchDose = { ...OFFER, id: 'watch', takenAtMs: MONDAY_MS, source: 'watch' };
    storage.doses
      .set('invalid', JSON.stringify({ ...watchDose, doseMg: -1 }))
      .set('watch', JSON.stringify(watchDose));

    expect(await surfaces.readQueuedDoses()).toEqual([watchDose]);
  });
});

describe('Android', () => {
  async function runTask(
    snapshot: SurfaceSnapshot,
    event: Partial<WidgetTaskHandlerProps> = {},
    width = 320,
  ) {
    const taps: (ExternalDose | null)[] = [];
    const renderWidget = jest.fn();
    const screenInfo = { screenHeightDp: 844, screenWidthDp: 390, density: 3, densityDpi: 480 };
    const handleTask = createWidgetTaskHandler(async (tap) => {
      taps.push(tap);
      return snapshot;
    });
    await handleTask({
      widgetAction: 'WIDGET_UPDATE',
      widgetInfo: { widgetName: 'DoseWidget', widgetId: 1, width, height: 160, screenInfo },
      renderWidget,
      ...event,
    });
    const nodes = listNodes(
      renderWidget.mock.calls[0][0].light,
      ({ type, props }) => (type as (props: object) => unknown)(props) ?? props.children,
    );
    return { taps, nodes, button: nodes.find(({ props }) => props.clickActionData) };
  }

  test('an update logs nothing', async () => {
    expect((await runTask(SNAPSHOT)).taps).toEqual([null]);
  });

  test.each([160, 320])(
    'a widget %i dp wide shows the countdown, site, protein and amount',
    async (width) => {
      const { nodes } = await runTask(SNAPSHOT, {}, width);

      expect([...new Set(listTexts(nodes))]).toEqual([
        'Shot due today',
        'Mounjaro 5 mg',
        'Next site: Abdomen, right',
        '45 of 90 g protein',
        'Log 5 mg',
      ]);
    },
  );

  test('the button submits the amount and account that it showed', async () => {
    const { button } = await runTask(SNAPSHOT);

    const { taps } = await runTask(SNAPSHOT, {
      widgetAction: 'WIDGET_CLICK',
      clickAction: button?.props.clickAction,
      clickActionData: button?.props.clickActionData,
    });

    expect(taps).toEqual([
      { ...OFFER, id: expect.any(String), takenAtMs: MONDAY_MS, source: 'widget' },
    ]);
  });

  test('the signed-out widget has no button', async () => {
    expect((await runTask(createSignedOutSnapshot())).button).toBeUndefined();
  });
});
