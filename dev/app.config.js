const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Icons, permissions and plugins belong to the native build, which is made from ../app.json.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};
