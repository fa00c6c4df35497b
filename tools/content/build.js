import { buildContent } from './buildContent.js';

try {
  const { version, starter, sizeBytes } = await buildContent();
  const megabytes = (sizeBytes / 1e6).toFixed(1);
  console.error(`${starter ? 'Starter content' : 'Content'} ${version} is ready: ${megabytes} MB.`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
