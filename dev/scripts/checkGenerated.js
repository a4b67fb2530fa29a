const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const GENERATED_PATHS = ['server/internal/api/api.gen.go', 'src/data/api/schema.d.ts'];

const readGeneratedFiles = () => GENERATED_PATHS.map(path => readFileSync(path, 'utf8'));

const previousContents = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
const contents = readGeneratedFiles();

const stalePaths = GENERATED_PATHS.filter(
  (_, index) => contents[index] !== previousContents[index],
);
if (stalePaths.length > 0) {
  console.error(
    `Regenerated from server/openapi.yaml; commit the result: ${stalePaths.join(', ')}`,
  );
  process.exitCode = 1;
}
