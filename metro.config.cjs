const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const serveStatic = require('serve-handler');
const { packsUrl } = require('./app.json').expo.extra;

const manifest = JSON.parse(readFileSync(path.join(__dirname, 'generated/content.json'), 'utf8'));
if (process.env.NODE_ENV === 'production' && manifest.starter) {
  throw new Error('A release needs the full content, and this is the starter content.');
}

if (packsUrl && !packsUrl.startsWith('https://')) {
  throw new Error(`extra.packsUrl in app.json must be an HTTPS address, and is ${packsUrl}.`);
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// Each module runs at its first use, and not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro would otherwise crawl and watch a gigabyte of sources.
const escaped = (text) => text.replace(/[^\w/]/g, '\\$&');
const ownFolder = (name) => new RegExp(`^${escaped(path.join(__dirname, name) + path.sep)}`);
config.resolver.blockList = [
  config.resolver.blockList,
  ownFolder('.cache'),
  ownFolder('dist'),
].flat();

// The web bundle has the app config written into it, and the cache does not notice it change.
config.cacheVersion = `${config.cacheVersion}:${packsUrl}`;

// The development server also serves the packs, with ranges.
const PACK_PATH = /^\/packs\/[\w-]+\.pack(\.json)?$/;
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  PACK_PATH.test(request.url)
    ? serveStatic(request, response, { public: path.join(__dirname, 'generated') })
    : metro(request, response, next);

module.exports = config;
