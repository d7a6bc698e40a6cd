const { readFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig } = require('expo/config-plugins');

const FILE_NAME = 'RecipeIntents.swift';

/** Adds the App Intents to the app's own target, where Xcode finds them for Siri and Shortcuts. */
module.exports = config =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: readFileSync(path.join(__dirname, FILE_NAME), 'utf8'),
    overwrite: true,
  });
