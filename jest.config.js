// Company setup takes its defaults from the phone's time zone, so the tests fix one.
process.env.TZ = 'Australia/Melbourne';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 180_000,
  // A worker's heap grows with each test file. A worker that is restarted after its last file can miss Jest's
  // 500 ms exit timeout, and Jest then warns that it "failed to exit gracefully" although no handle is open.
  workerIdleMemoryLimit: '1GB',
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
};
