import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect, inject, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
} from '../../dev/databaseAdmin.ts';
import { FakeSmtpServer } from '../../dev/tools/fakeSmtpServer.ts';
import { parseConfig } from '../../src/config.ts';
import {
  closeDependencies,
  createDependencies,
} from '../../src/dependencies.ts';
import { TestClient } from '../support/testClient.ts';
import { createFakes, type TestServer } from '../support/testServer.ts';

type Environment = Record<string, string | undefined>;

export const runProgram = promisify(execFile);

export interface ServerProcess {
  /** For the test factories: its `client` calls the process, its `database` is the same database. */
  server: TestServer;
  port: string;
  logLines: string[];
  /** Returns the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Creates a migrated database, a media directory and an SMTP server for one test. */
export async function createDeployment() {
  const databaseName = `${getDatabaseName()}_${randomUUID().slice(0, 8)}_test`;
  const directory = await mkdtemp(
    path.join(tmpdir(), 'nightround-deployment-'),
  );
  const mediaDirectory = path.join(directory, 'media');
  const smtpServer = new FakeSmtpServer();
  const environment = {
    PATH: process.env.PATH,
    DATABASE_URL: getDatabaseUrl(databaseName),
    PORT: '0',
    PUBLIC_URL: 'https://nightround.example',
    SIGNING_SECRET: randomUUID(),
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: `smtp://127.0.0.1:${await smtpServer.start(0)}`,
    MAIL_FROM: 'service@nightround.example',
  };
  const getProcessOptions = (overrides: Environment = {}) => ({
    cwd: inject('releaseDirectory'),
    env: { ...environment, ...overrides },
  });

  function runScript(
    name: string,
    scriptArguments: string[] = [],
    overrides?: Environment,
  ) {
    return runProgram(
      'npm',
      ['run', name, '--no-update-notifier', '--', ...scriptArguments],
      getProcessOptions(overrides),
    );
  }

  await createDatabaseIfMissing(databaseName);
  await runScript('migrate');
  const dependencies = await createDependencies(
    parseConfig({ ...environment, LOG_LEVEL: 'silent' }),
  );
  onTestFinished(async () => {
    await Promise.all([closeDependencies(dependencies), smtpServer.stop()]);
    await Promise.all([
      dropDatabase(databaseName),
      rm(directory, { recursive: true }),
    ]);
  });

  async function startProcess(overrides?: Environment): Promise<ServerProcess> {
    const child = spawn(process.execPath, ['dist/main.js'], {
      ...getProcessOptions(overrides),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitPromise = once(child, 'close');
    const logLines: string[] = [];
    createInterface(child.stdout).on('line', line => logLines.push(line));
    const stop = async (signal: NodeJS.Signals) => {
      child.kill(signal);
      await exitPromise;
      return child.exitCode;
    };
    onTestFinished(async () => void (await stop('SIGKILL')));

    const findStartLine = () =>
      logLines.find(line => line.includes('server started')) ?? '';
    await expect.poll(findStartLine).not.toBe('');
    const port = String(JSON.parse(findStartLine()).port);
    const url = `http://127.0.0.1:${port}`;
    const server = {
      ...dependencies,
      ...createFakes(),
      url,
      mediaDirectory,
      client: new TestClient(url),
    };
    return { server, port, logLines, stop };
  }

  return {
    databaseUrl: environment.DATABASE_URL,
    directory,
    mediaDirectory,
    smtpServer,
    runScript,
    startProcess,
  };
}
