export { createHome, createUser } from './fixtures';
export { createApiError, TestApi, type RecordedRequest } from './TestApi';
