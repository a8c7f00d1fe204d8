const { withPlugins } = require('expo/config-plugins');

const { withAndroidIcons } = require('./icons/android');
const { withIosIcons } = require('./icons/ios');

/** Adds the icons that modules/app-icon switches between. */
module.exports = (config) => withPlugins(config, [withAndroidIcons, withIosIcons]);
