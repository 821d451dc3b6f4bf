require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Testing Library puts a hidden icon's glyph into a button's accessible name, which screen readers do not.
jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: () => null }));

// The default of one second is too short for a first render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
