const { readdirSync } = require('node:fs');
const path = require('node:path');

const { listLibraries, runReactNative } = require('./project');

function checkCodegen(platform, outputDirectory) {
  runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);
  const generatedFileNames = readdirSync(outputDirectory, { recursive: true }).map(filePath =>
    path.basename(filePath),
  );
  const specNames = listLibraries()
    .map(({ manifest }) => manifest.codegenConfig)
    .filter(codegenConfig => codegenConfig && !codegenConfig.includesGeneratedCode)
    .map(codegenConfig => codegenConfig.name);

  const missingNames = specNames.filter(name => !generatedFileNames.includes(`${name}.h`));
  if (missingNames.length > 0) {
    throw new Error(`Codegen for ${platform} wrote no header for ${missingNames.join(', ')}`);
  }
  return `codegen generates all ${specNames.length} specs`;
}

module.exports = { checkCodegen };
