// An Expo config plugin that keeps REPLACEABLE_FOLDER (storage/expoDatabase.js) out of iOS backups.
// Expo has no call for this, and its cache folder is no place for dictionaries: iOS may empty it.
const { withAppDelegate } = require('expo/config-plugins');

const START_OF_LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

const SWIFT = `    var replaceable = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite/replaceable", isDirectory: true)
    var withoutBackup = URLResourceValues()
    withoutBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: replaceable, withIntermediateDirectories: true)
    try? replaceable.setResourceValues(withoutBackup)

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!START_OF_LAUNCH.test(contents))
      throw new Error('AppDelegate.swift has changed its shape.');
    if (!contents.includes(SWIFT)) {
      mod.modResults.contents = contents.replace(START_OF_LAUNCH, (start) => start + SWIFT);
    }
    return mod;
  });
