const iconBarrel = {
  name: 'lucide-react-native',
  message:
    'Import one icon (lucide-react-native/icons/house): the barrel adds 1.6 MB of bytecode.',
  allowTypeImports: true,
};

const chartBarrel = {
  name: 'react-native-gifted-charts',
  message: 'Take BarChart and LineChart from usePlatform().',
  allowTypeImports: true,
};

const devDirectory = {
  group: ['**/dev', '**/dev/**'],
  message: 'Release code must not import dev/.',
};

const nativeLibraries = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-blob-util',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-passkey',
    'react-native-pdf',
    'react-native-share',
    'react-native-track-player',
    '**/platform/native',
    '**/platform/native/**',
  ],
  message:
    'Only src/platform/native imports native libraries. Call usePlatform().',
};

function restrictImports(paths, patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/artifacts', '/server', '/src/services/generated'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: restrictImports(
        [iconBarrel, chartBarrel],
        [devDirectory, nativeLibraries],
      ),
    },
    {
      files: ['src/platform/native/**/*.{ts,tsx}'],
      rules: restrictImports([iconBarrel], [devDirectory]),
    },
    {
      files: ['src/**/*.test.{ts,tsx}'],
      rules: restrictImports([iconBarrel], []),
    },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
  ],
};
