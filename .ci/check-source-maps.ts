import { globSync, readFileSync } from 'node:fs';

const PLATFORM_COUNT = 2;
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
