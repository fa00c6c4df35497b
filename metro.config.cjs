const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const manifest = JSON.parse(readFileSync(path.join(__dirname, 'generated/content.json'), 'utf8'));
if (process.env.NODE_ENV === 'production' && manifest.starter) {
  throw new Error('A release needs the full content, and this is the starter content.');
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// Metro would otherwise crawl and watch a gigabyte of sources.
const escaped = (text) => text.replace(/[^\w/]/g, '\\$&');
const ownFolder = (name) => new RegExp(`^${escaped(path.join(__dirname, name) + path.sep)}`);
config.resolver.blockList = [
  config.resolver.blockList,
  ownFolder('.cache'),
  ownFolder('dist'),
].flat();

module.exports = config;
