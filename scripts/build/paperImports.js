const paper = require('react-native-paper/lib/mappings.json');

// Paper's Babel plugin imports each part from its own file. Its table lacks the themes, and one miss bundles all of Paper.
const theme = (name, file) => ({ [name]: { name, path: `lib/module/styles/themes/v3/${file}` } });

module.exports = {
  ...paper,
  mappings: {
    ...paper.mappings,
    ...theme('MD3LightTheme', 'LightTheme'),
    ...theme('MD3DarkTheme', 'DarkTheme'),
  },
};
