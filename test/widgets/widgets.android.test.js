import { AppRegistry, NativeModules, PixelRatio } from 'react-native';
import { SAMPLE_EVENTS, TODAY, createSnapshot } from './sampleSnapshot';

const mockFiles = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: function File(directory, name) {
    return {
      exists: mockFiles.has(name),
      textSync: () => mockFiles.get(name),
      write: (text) => mockFiles.set(name, text),
    };
  },
}));

// The library reads its native module on import. Everything above that module is the real code.
const nativeModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
NativeModules.AndroidWidget = nativeModule;
const { createWidgets } = require('../../src/services/widgets/widgets');

const WIDE = { widgetName: 'Upcoming', widgetId: 1, width: 320, height: 170 };
const NARROW = { ...WIDE, width: 150 };

const listViews = (view) => [view, ...(view.children ?? []).flatMap(listViews)];
const listProps = (view, name) =>
  listViews(view)
    .map(({ props }) => props[name])
    .filter(Boolean);
const listTexts = (view) => listProps(view, 'text');
const getDrawnViews = () => nativeModule.drawWidgetById.mock.lastCall?.[0];

/** Runs the headless task in a new service, as Android does while the app is closed. */
async function runTask(widgetInfo, widgetAction = 'WIDGET_UPDATE') {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  createWidgets().registerTaskHandler();
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()({ ...widgetInfo, widgetAction });
  return getDrawnViews();
}

async function render(widgetInfo, snapshot = createSnapshot()) {
  await createWidgets().setSnapshot(snapshot);
  return runTask(widgetInfo);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T19:30:00`) });
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  mockFiles.clear();
  nativeModule.drawWidgetById.mockClear();
  nativeModule.getWidgetInfo.mockResolvedValue([]);
});

describe('layout', () => {
  test('shows the next event and its supplies when narrow', async () => {
    const { light } = await render(NARROW);
    expect(listTexts(light)).toEqual([
      'Tomorrow',
      'May 20',
      'Field trip',
      'Lunch box',
      'Snacks',
      '2 left',
      'Haruto',
    ]);
  });

  test('shows a row for each event when wide', async () => {
    const { light } = await render(WIDE);
    expect(listTexts(light.children[0])).toEqual([
      '20',
      'Thu',
      'Field trip',
      'Haruto · Lunch box, Snacks',
      '2 left',
    ]);
  });

  test.each([
    [110, 2],
    [170, 3],
    [500, 5],
  ])('at a height of %i dp has %i rows', async (height, expectedRowCount) => {
    const { light } = await render({ ...WIDE, height });
    expect(light.children).toHaveLength(expectedRowCount);
  });

  test('has fewer rows with large text', async () => {
    PixelRatio.getFontScale.mockReturnValue(1.5);
    expect((await render(WIDE)).light.children).toHaveLength(2);
  });

  test('links each row to its event', async () => {
    const { light } = await render(WIDE);
    expect(
      light.children.map(({ props }) => [props.clickAction, props.clickActionData.uri]),
    ).toEqual([
      ['OPEN_URI', 'motta://events/trip'],
      ['OPEN_URI', 'motta://events/mud'],
      ['OPEN_URI', 'motta://events/art'],
    ]);
  });

  test('describes its bitmap to screen readers', async () => {
    const { light } = await render(NARROW);
    expect(light.props.accessibilityLabel).toBe(
      'Field trip, Haruto, Thu, May 20, 2 left to pack, Lunch box, Snacks',
    );
  });

  test('uses the color of the child in light and dark', async () => {
    const { light, dark } = await render(NARROW);
    expect(listProps(light, 'backgroundColor')).toContain('#0894B8');
    expect(listProps(dark, 'backgroundColor')).toContain('#3FC6E8');
  });

  test('uses the language of the app, not of the device', async () => {
    const { light } = await render(NARROW, createSnapshot(SAMPLE_EVENTS, 'ja'));
    expect(listTexts(light)).toEqual(expect.arrayContaining(['あした', '5/20 木', 'あと2個']));
  });

  test.each([NARROW, WIDE])('shows the empty state at a width of $width dp', async (widgetInfo) => {
    const { light } = await render(widgetInfo, createSnapshot([]));
    expect(listTexts(light)).toContain('No upcoming items');
  });
});

describe('task handler', () => {
  test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])('draws on %s', async (action) => {
    await createWidgets().setSnapshot(createSnapshot());
    expect(listTexts((await runTask(WIDE, action)).light)).toContain('Field trip');
  });

  test.each(['WIDGET_DELETED', 'WIDGET_CLICK'])('draws nothing on %s', async (action) => {
    expect(await runTask(WIDE, action)).toBeUndefined();
  });

  test('selects by the current date, two months after the snapshot', async () => {
    await createWidgets().setSnapshot(createSnapshot());
    jest.setSystemTime(new Date('2027-07-20T00:10:00'));
    expect(listTexts((await runTask(NARROW)).light).slice(0, 3)).toEqual([
      'Today',
      'Jul 20',
      'Summer festival',
    ]);
  });

  test('asks to open the app before a snapshot exists', async () => {
    expect(listTexts((await runTask(WIDE)).light)).toContain('Open Motta');
  });

  test('asks to open the app when the snapshot is corrupt', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    mockFiles.set('widget-snapshot.json', '{"events":[');
    expect(listTexts((await runTask(WIDE)).light)).toContain('Open Motta');
    warn.mockRestore();
  });
});

test('a new snapshot redraws the widgets on the Home Screen', async () => {
  nativeModule.getWidgetInfo.mockResolvedValue([WIDE]);
  await createWidgets().setSnapshot(createSnapshot());
  expect(listTexts(getDrawnViews().light)).toContain('Field trip');
});
