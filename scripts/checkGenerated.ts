import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

function readGeneratedFiles(): Map<string, string> {
  const output = execFileSync('git', ['ls-files', '--cached', '--others', '--exclude-standard', '*.gen.*']);
  const filePaths = output.toString().trim().split('\n');
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const stalePaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => previousFiles.get(filePath) !== content)
  .map(([filePath]) => filePath);

if (stalePaths.length > 0) {
  console.error(`These files were stale and have been regenerated from openapi.yaml:\n${stalePaths.join('\n')}`);
  process.exit(1);
}
