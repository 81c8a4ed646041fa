export * from '../api';
export { createTestPlatform, type TestPlatform } from '../platform';
export * from './render';
export * from './services';
