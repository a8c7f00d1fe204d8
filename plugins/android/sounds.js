const fs = require('node:fs/promises');
const path = require('node:path');

const { withResourceFiles } = require('./project');

const SOUNDS = path.join(__dirname, '../../assets/sounds');

/** The app plays its sounds from raw resources. expo-notifications copies only those of alerts. */
function withSounds(config) {
  return withResourceFiles(config, (res) =>
    fs.cp(SOUNDS, path.join(res, 'raw'), { recursive: true }),
  );
}

module.exports = { withSounds };
