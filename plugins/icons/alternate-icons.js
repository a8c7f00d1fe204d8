const path = require('node:path');

const backgrounds = require('../../assets/icons/backgrounds.json');

const FOLDER = path.join(__dirname, '../../assets/icons');

/** Expo itself adds the default icon. */
const ALTERNATE_ICONS = Object.entries(backgrounds)
  .filter(([id]) => id !== 'default')
  .map(([id, background]) => ({
    id,
    background,
    image: path.join(FOLDER, `${id}.png`),
    foreground: path.join(FOLDER, `${id}-foreground.png`),
  }));

module.exports = { ALTERNATE_ICONS };
