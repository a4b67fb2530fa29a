import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Errors are collected rather than thrown, because React and error boundaries catch a throw.
// A test that expects one calls jest.spyOn(console, 'error').mockImplementation().
const consoleErrors = [];

beforeEach(() => {
  console.error = (...args) => consoleErrors.push(format(...args));
});

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
  }
});
