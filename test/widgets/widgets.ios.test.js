import { createWidget } from 'expo-widgets';
import { createWidgets } from '../../src/services/widgets/widgets';
import { deleteEvent } from '../../src/state/thunks/eventThunks';
import { buildWidgetProps } from '../../src/widgets/buildWidgetProps';
import { createTestServices } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';
import {
  buildWidgetRuntime,
  listModifiers,
  listTexts,
  listViews,
  loadLayout,
} from './iosWidgetRuntime';
import { SAMPLE_EVENTS, TODAY, createSnapshot } from './sampleSnapshot';

// The app never runs a layout. Its imports resolve in the widget runtime, which is the real one here.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

const LAYOUT_NAMES_BY_FAMILY = {
  systemSmall: 'HomeScreenWidget',
  systemMedium: 'HomeScreenWidget',
  accessoryRectangular: 'LockScreenWidget',
  accessoryCircular: 'LockScreenWidget',
  accessoryInline: 'LockScreenWidget',
};
const FAMILIES = Object.keys(LAYOUT_NAMES_BY_FAMILY);
// The types that these layouts use, among those that the extension's DynamicView.swift draws.
const SUPPORTED_VIEW_TYPE = /^(Text|[HVZ]Stack|Spacer|Image|Link|Circle|(Rounded)?Rectangle)View$/;

const getProps = (events, language) => buildWidgetProps(createSnapshot(events, language), TODAY);
const getUpdateTimelineMock = () => createWidget.mock.results.at(-1).value.updateTimeline;

let layouts;
function render(widgetFamily, props, environment) {
  return layouts[LAYOUT_NAMES_BY_FAMILY[widgetFamily]](props, {
    widgetFamily,
    colorScheme: 'light',
    ...environment,
  });
}

beforeAll(() => {
  const runtimeSource = buildWidgetRuntime();
  layouts = {
    HomeScreenWidget: loadLayout(runtimeSource, 'HomeScreenWidget'),
    LockScreenWidget: loadLayout(runtimeSource, 'LockScreenWidget'),
  };
}, 300_000);

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T19:30:00`) }));

test('acceptance check 11: the Lock Screen shows the next due date and supply count, and updates after a deletion', async () => {
  const { store } = await createTestStore({
    services: await createTestServices({ widgets: createWidgets() }),
    events: [
      { id: 'trip', title: 'Field trip', dueDate: '2027-05-20', supplies: ['Hat', 'Lunch box'] },
      { id: 'art', title: 'Art class', dueDate: '2027-05-24', supplies: ['Glue'] },
    ],
  });
  async function readLockScreen() {
    await jest.advanceTimersByTimeAsync(0);
    const [timeline] = getUpdateTimelineMock().mock.lastCall;
    return listTexts(render('accessoryRectangular', timeline[0].props));
  }

  expect(await readLockScreen()).toEqual(['Tomorrow, May 20', 'Field trip', '2 left to pack']);
  await store.dispatch(deleteEvent('trip'));
  expect(await readLockScreen()).toEqual(['In 5 days, May 24', 'Art class', '1 left to pack']);
  await store.dispatch(deleteEvent('art'));
  expect(await readLockScreen()).toEqual(['Motta', 'No upcoming items']);
});

describe('the compiled layouts', () => {
  test.each([
    ['systemSmall', 'Tomorrow|May 20|Field trip|Lunch box|Snacks|2 left|Haruto'],
    [
      'systemMedium',
      '20|Thu|Field trip|Haruto|Lunch box, Snacks|2 left|20|Thu|Mud play|Yui|Towel|1 left|21|Fri|Art class|Haruto|Glue|1 left',
    ],
    ['accessoryRectangular', 'Tomorrow, May 20|Field trip|2 left to pack'],
    ['accessoryCircular', 'May 20|2'],
    ['accessoryInline', 'May 20 · 2 left · Field trip'],
  ])('%s shows the next events', (family, expectedTexts) => {
    expect(listTexts(render(family, getProps())).join('|')).toBe(expectedTexts);
  });

  test.each(FAMILIES)('%s announces that nothing is upcoming', (family) => {
    const view = render(family, getProps([]));
    const labels = listModifiers(view, 'accessibilityLabel').map(({ label }) => label);
    expect([...listTexts(view), ...labels]).toContain('No upcoming items');
  });

  test.each(FAMILIES)('%s draws an icon and no text as a placeholder', (family) => {
    const view = render(family, {});
    expect(listTexts(view).join('')).toBe('');
    expect(listViews(view).map(({ type }) => type)).toContain('ImageView');
  });

  test.each(FAMILIES)('%s uses only views that the extension draws', (family) => {
    const views = [getProps(), getProps([{}]), getProps([]), {}].flatMap((props) =>
      listViews(render(family, props)),
    );
    expect(views.filter(({ type }) => !SUPPORTED_VIEW_TYPE.test(type))).toEqual([]);
  });

  test.each(FAMILIES.filter((family) => family !== 'systemMedium'))(
    '%s opens the next event',
    (family) => {
      expect(listModifiers(render(family, getProps()), 'widgetURL')).toMatchObject([
        { url: 'motta://events/trip' },
      ]);
    },
  );

  test('each row of systemMedium opens its own event', () => {
    const links = listViews(render('systemMedium', getProps())).filter(
      ({ type }) => type === 'LinkView',
    );
    expect(links.map(({ props }) => props.destination)).toEqual([
      'motta://events/trip',
      'motta://events/mud',
      'motta://events/art',
    ]);
  });

  test('show Japanese', () => {
    expect(listTexts(render('accessoryRectangular', getProps(SAMPLE_EVENTS, 'ja')))).toEqual([
      'あした 5/20（木）',
      'Field trip',
      '持ち物 あと2個',
    ]);
  });

  test.each([
    [{ colorScheme: 'light' }, ['#E2F4FA', '#FFEFE1']],
    [{ colorScheme: 'dark' }, ['#193742', '#432B1B']],
    [{ widgetRenderingMode: 'accented' }, ['#8080802E']],
  ])('tint the rows for %j', (environment, expectedColors) => {
    const backgrounds = listModifiers(
      render('systemMedium', getProps(), environment),
      'background',
    );
    expect([...new Set(backgrounds.map(({ color }) => color))]).toEqual(expectedColors);
  });
});

describe('the service', () => {
  test('does not reload the widgets for an unchanged snapshot', async () => {
    const widgets = createWidgets();
    await widgets.setSnapshot(createSnapshot());
    await widgets.setSnapshot(createSnapshot());
    expect(getUpdateTimelineMock()).toHaveBeenCalledTimes(1);
  });

  test('extends the timeline of an unchanged snapshot on the next day', async () => {
    const widgets = createWidgets();
    await widgets.setSnapshot(createSnapshot());
    jest.setSystemTime(new Date('2027-05-20T08:00:00'));
    await widgets.setSnapshot(createSnapshot());
    expect(getUpdateTimelineMock()).toHaveBeenCalledTimes(2);
  });
});
