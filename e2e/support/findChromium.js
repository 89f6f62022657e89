const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium() {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `Chromium not found at ${CHROMIUM_PATH ?? 'any PATH entry'}. Set CHROMIUM_PATH to a Chromium or Chrome executable.`,
    );
  }
  return executablePath;
}

module.exports = {findChromium};
