const mockProviders = {};
const mockEvaluated = [];

jest.mock('react-native', () => ({
  AppRegistry: {
    registerComponent: (name, provide) => (mockProviders[name] = provide),
  },
}));
jest.mock('react-native-get-random-values', () => {});
jest.mock(
  '../../platform/native/PhoneRoot',
  () => mockEvaluated.push('phone') && {PhoneRoot: 'phone root'},
);
jest.mock(
  '../../platform/native/WatchRoot',
  () => mockEvaluated.push('watch') && {WatchRoot: 'watch root'},
);

test('each device evaluates its own root alone', () => {
  require('../../index');
  expect(mockEvaluated).toEqual([]);
  expect(mockProviders.TapsideWatch()).toBe('watch root');
  expect(mockEvaluated).toEqual(['watch']);
  expect(mockProviders.Tapside()).toBe('phone root');
});
