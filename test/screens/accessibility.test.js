import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { press, renderApp } from '../support/renderApp';

const TRIP = { title: 'Field trip', dueDate: '2027-05-19', supplies: ['Hat'] };

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));
}

afterEach(() => useReducedMotion.mockReturnValue(false));

test.each([
  [1, '50%'],
  [1.5, '100%'],
])('at a font scale of %d, a supply tile takes %s of the row', async (fontScale, flexBasis) => {
  await renderApp({ url: '/today', events: [TRIP] });
  setFontScale(fontScale);
  expect(screen.getByRole('checkbox', { name: 'Hat' })).toHaveStyle({ flexBasis });
});

test.each([
  [false, 6],
  [true, 0],
])(
  'with Reduce Motion set to %s, the last tick throws %i pieces of confetti',
  async (isReduced, expectedCount) => {
    useReducedMotion.mockReturnValue(isReduced);
    await renderApp({ url: '/today', events: [TRIP] });
    await press('Hat', 'checkbox');
    expect(screen.queryAllByTestId('confetti')).toHaveLength(expectedCount);
  },
);
