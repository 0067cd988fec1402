import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { keepAwake } from './keep-awake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('disables the screen timeout on activate', () => {
  keepAwake.activate();

  expect(activateKeepAwake).toHaveBeenCalled();
});

test('restores the screen timeout on deactivate', () => {
  keepAwake.deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
