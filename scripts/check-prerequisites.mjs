// Usage: node scripts/check-prerequisites.mjs PROGRAM...
import { findExecutable } from './find-executable.js';

const remedies = {
  go: 'install Go 1.26 or later from https://go.dev/dl/',
  chromium: 'install Chromium, or set CHROMIUM_PATH to a Chrome executable',
  pdftotext: 'install Poppler (poppler-utils on Debian, poppler on Homebrew)',
};

for (const program of process.argv.slice(2)) {
  if (!findExecutable(program)) {
    console.error(`${program} is not on PATH: ${remedies[program]}.`);
    process.exitCode = 1;
  }
}
