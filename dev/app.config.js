const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  // Route types are generated from the root project, which holds the routes.
  experiments: { ...experiments, typedRoutes: false },
  platforms: ['web', 'ios', 'android'],
  web: { output: 'single' },
};
