// Keeps the end-to-end server running for tests started with E2E_REUSE=1.
import { concurrently } from 'concurrently';

import stack from '../e2e/support/stack.js';

concurrently([{ command: stack.serverCommand, env: stack.environment }], {
  raw: true,
}).result.catch(() => {
  process.exitCode = 1;
});
