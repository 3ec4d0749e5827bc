const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {escapeRegExp} = require('es-toolkit');

// Tools write here while Metro runs, and a folder that vanishes under its watcher can stop it.
const OUTPUT_FOLDERS = ['.dev', 'coverage', 'test-results', 'playwright-report'];

const inside = folder => new RegExp(`^${escapeRegExp(path.join(__dirname, folder, path.sep))}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {resolver: {blockList: OUTPUT_FOLDERS.map(inside)}});
