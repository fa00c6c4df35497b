export { createHttpPackSource as createPackSource } from './httpPackSource.js';
