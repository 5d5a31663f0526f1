import 'react-native-gesture-handler/jestSetup';

// The tests put an app of their own in the boot store.
jest.mock('@/lib/runtime/hardware', () => ({}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
