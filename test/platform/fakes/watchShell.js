import {createNativeEvent} from './nativeEvent';

export const createFakeShellModule = () => ({
  isScreenRound: jest.fn(() => true),
  setDimmedScore: jest.fn(),
  setOngoingActivity: jest.fn(),
  clearMatch: jest.fn(),
  exit: jest.fn(),
  listen: jest.fn(),
  onCrown: createNativeEvent(),
});
