require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Testing Library puts a hidden icon's glyph into a button's accessible name, which screen readers do not.
jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: () => null }));

// The default of one second is too short for a first render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// The test renderer has no native view tags, and a sheet warns about a scroll view without one.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// A query otherwise notifies from a real timer, after the `act` scope that resolved it has ended.
require('@tanstack/react-query').notifyManager.setScheduler(queueMicrotask);
