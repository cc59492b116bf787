import { globSync, readFileSync, statSync } from 'node:fs';

const PLATFORM_COUNT = 2;
const MAX_BUNDLE_MEGABYTES = 8;
const DEVELOPMENT_FILE_PATTERN = /(^|\/)(dev|test|e2e|bench)\/|\.test\.tsx?$/;

const mapPaths = globSync(`${process.argv[2]}/**/*.map`);
if (mapPaths.length < PLATFORM_COUNT) {
  throw new Error(`Expected ${PLATFORM_COUNT} source maps in ${process.argv[2]}, found ${mapPaths.length}`);
}

for (const mapPath of mapPaths) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const projectFiles = sources
    .map((source) => source.replace(process.cwd(), ''))
    .filter((source) => !source.includes('node_modules/'));
  const developmentFiles = projectFiles.filter((source) => DEVELOPMENT_FILE_PATTERN.test(source));
  if (developmentFiles.length > 0)
    throw new Error(`${mapPath} names development files: ${developmentFiles.join(', ')}`);
  console.log(`${mapPath}: ${projectFiles.length} project files, none for development`);
}

for (const bundlePath of globSync(`${process.argv[2]}/**/*.hbc`)) {
  const megabytes = statSync(bundlePath).size / 1e6;
  console.log(`${bundlePath}: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_BUNDLE_MEGABYTES) throw new Error(`${bundlePath} exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
}
