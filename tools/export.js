// Exports the named platforms, or all three.
import './content/build.js';
import { exportApp, PLATFORMS } from './exportApp.js';

try {
  (process.argv.length > 2 ? process.argv.slice(2) : PLATFORMS).forEach(exportApp);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
