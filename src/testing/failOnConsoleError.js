import {format} from 'node:util';

// These components update from their own timers, which a test with real timers cannot wrap in act.
const LIBRARY_TIMER_WARNING_PATTERN =
  /^An update to (BottomTabView|VirtualizedList|Animated\(\w+\)) inside a test/;

let errorMessages;

// A test that expects an error replaces this implementation with its own jest.spyOn.
beforeEach(() => {
  errorMessages = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => errorMessages.push(format(...values)));
});

afterEach(() => {
  const unexpectedMessages = errorMessages.filter(message => !LIBRARY_TIMER_WARNING_PATTERN.test(message));
  if (unexpectedMessages.length > 0) {
    throw new Error(`console.error was called:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
