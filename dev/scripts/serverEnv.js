const path = require('node:path');

/** The dev server runs in server/, so a relative MAP_FILE is resolved before it is passed on. */
function getServerEnv() {
  const { MAP_FILE } = process.env;
  return { CGO_ENABLED: '0', ...(MAP_FILE && { MAP_FILE: path.resolve(MAP_FILE) }) };
}

module.exports = { getServerEnv };
