import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

const executeFile = promisify(execFile);
/** PostgreSQL refuses to run as root. */
const NOBODY_ID = 65_534;

/** Starts a PostgreSQL cluster on a Unix socket for the test file. Needs `pg_config` on PATH. */
export async function startPrivateCluster() {
  const binaryDirectory = (await executeFile('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(join(tmpdir(), 'pinfolio-pg-'));
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await chown(directory, NOBODY_ID, NOBODY_ID);

  const runProgram = (program: string, ...args: string[]) =>
    executeFile(join(binaryDirectory, program), ['-D', join(directory, 'data'), ...args], {
      cwd: directory,
      ...(isRoot && { uid: NOBODY_ID, gid: NOBODY_ID }),
    });
  const startCluster = () =>
    runProgram('pg_ctl', 'start', '-l', 'log', '-o', `-c listen_addresses='' -k ${directory}`);
  /** Stops without a checkpoint, so the next start has to recover from the write-ahead log. */
  const crashCluster = () => runProgram('pg_ctl', 'stop', '-m', 'immediate');

  await runProgram(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await startCluster();
  afterAll(async () => {
    await crashCluster();
    await rm(directory, { recursive: true });
  });

  return {
    databaseUrl: `postgres://postgres@localhost/pinfolio?host=${directory}`,
    startCluster,
    crashCluster,
  };
}
