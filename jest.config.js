const moduleNameMapper = {
  '\\.css$': '<rootDir>/tests/support/empty.ts',
  '^@/(.*)$': '<rootDir>/$1',
};

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@rn-primitives',
  'nativewind',
  'lucide-react-native',
  'paths-js',
  'standard-navigation',
  'tinyqueue',
];
const transformIgnorePatterns = [`/node_modules/(?!${untranspiledPackages.join('|')})`];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Everything that needs no React Native: parsers, the radar, services on the simulator, commands.
      displayName: 'logic',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/adapters/'],
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns,
      moduleNameMapper,
    },
    {
      // Screens on real routes, and the phone adapters over fake native modules.
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/screens/**/*.test.tsx', '<rootDir>/tests/adapters/**/*.test.ts'],
      setupFiles: ['<rootDir>/tests/screens/setup.ts'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
      moduleNameMapper,
    },
  ],
};
