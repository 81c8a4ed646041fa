const { existsSync } = require('node:fs');
const path = require('node:path');

/** Returns the path of `name` on PATH, or `undefined`. CHROMIUM_PATH overrides it for `chromium`. */
function findExecutable(name) {
  if (name === 'chromium' && process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  return process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      [name, `${name}.exe`].map(file => path.join(directory, file)),
    )
    .find(candidate => existsSync(candidate));
}

module.exports = { findExecutable };
