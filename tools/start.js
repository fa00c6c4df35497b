// Builds the content if it is missing or stale, then serves the app for a phone and a browser.
import './content/build.js';
import { runExpo } from './expo.js';

process.exitCode = runExpo('start', '--web', '--go', ...process.argv.slice(2));
