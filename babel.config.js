module.exports = api => {
  api.cache(true);
  const mappings = require.resolve('./scripts/build/paperImports');
  return {
    presets: ['babel-preset-expo'],
    env: { production: { plugins: [['react-native-paper/babel', { mappings }]] } },
  };
};
