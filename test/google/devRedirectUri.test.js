import { redirectSystemPath } from '../../app/+native-intent';

jest.mock('expo-constants', () => ({ expoConfig: require('../../dev/app.config') }));

test('a development build passes a launch link on to the router', () => {
  expect(redirectSystemPath({ path: 'motta://events/1', initial: true })).toBe('motta://events/1');
});
