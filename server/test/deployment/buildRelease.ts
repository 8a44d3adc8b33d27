import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    releaseDirectory: string;
  }
}

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const EXCLUDED_DIRECTORIES = [
  'node_modules',
  'dist',
  '.data',
  'dev',
  'test',
  'bench',
];

/** Builds a copy of the server, without its development files, as docs/deployment.md describes. */
export default async function buildRelease(
  project: TestProject,
): Promise<() => Promise<void>> {
  const releaseDirectory = await mkdtemp(
    path.join(tmpdir(), 'nightround-release-'),
  );
  await cp(SERVER_DIRECTORY, releaseDirectory, {
    recursive: true,
    filter: source =>
      !EXCLUDED_DIRECTORIES.includes(path.relative(SERVER_DIRECTORY, source)),
  });
  for (const npmArguments of [
    ['ci'],
    ['run', 'build'],
    ['prune', '--omit=dev'],
  ]) {
    execFileSync('npm', npmArguments, {
      cwd: releaseDirectory,
      stdio: 'inherit',
    });
  }
  project.provide('releaseDirectory', releaseDirectory);
  return () => rm(releaseDirectory, { recursive: true });
}
