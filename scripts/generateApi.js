// Writes backend/openapi.json and the app's client. With --check, it fails when a committed file is stale instead.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {generateEndpoints} = require('@rtk-query/codegen-openapi');
const {default: generateSchemaTypes, astToString} = require('openapi-typescript');
const typescript = require('typescript');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OPENAPI_PATH = 'backend/openapi.json';
const IS_CHECK = process.argv.includes('--check');

const emitFile = (relativePath, content) => {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!IS_CHECK) {
    fs.writeFileSync(filePath, content);
  } else if (fs.readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
};

const exportOpenApi = () =>
  execFileSync('.venv/bin/python', ['-m', 'app.export_openapi'], {
    cwd: path.join(ROOT_DIRECTORY, 'backend'),
    encoding: 'utf8',
  });

const generateEndpointsSource = async () => {
  const typescriptSource = await generateEndpoints({
    schemaFile: path.join(ROOT_DIRECTORY, OPENAPI_PATH),
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: true,
    tag: true,
    encodePathParams: true,
    filterEndpoints: (name, operation) => !operation.path.startsWith('/public/'),
  });
  // The generator emits only TypeScript. Transpiling removes the types and checks nothing.
  const {outputText} = typescript.transpileModule(typescriptSource, {
    compilerOptions: {target: 'esnext', module: 'esnext'},
  });
  return `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`.\n${outputText}`;
};

const generateApi = async () => {
  const openApiJson = exportOpenApi();
  emitFile(OPENAPI_PATH, openApiJson);
  emitFile('mobile/src/api/generated/endpoints.js', await generateEndpointsSource());
  emitFile('mobile/src/api/generated/schema.d.ts', astToString(await generateSchemaTypes(JSON.parse(openApiJson))));
};

generateApi();
