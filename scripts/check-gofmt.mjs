// `gofmt -l` exits with status 0 even when it lists files.
import { execFileSync } from 'node:child_process';

const fileList = execFileSync('gofmt', ['-l', 'server'], { encoding: 'utf8' });
if (fileList) {
  console.error(`Run "npm run format" to format:\n${fileList}`);
  process.exitCode = 1;
}
