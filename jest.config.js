const transformedPackages = [
  '@?react-native',
  '@react-navigation',
  'lucide-react-native',
  'gifted-charts-core',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${transformedPackages.join('|')})`,
  ],
  // The first render of a test file includes the Babel transform of React Native.
  testTimeout: 60_000,
};
