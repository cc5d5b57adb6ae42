// With it, Jest transforms and loads only those modules of a package that a test file uses.
const LAZY_PACKAGE_IMPORTS = {
  test: './node_modules',
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [LAZY_PACKAGE_IMPORTS] : [],
});
