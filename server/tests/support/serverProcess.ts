import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createTestEnvironment } from './environment.js';

/** Runs a server entry point for the current test. Rejects with its stderr if it exits first. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  entryPath = 'src/main.ts',
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: createTestEnvironment(environment),
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const errorOutput = text(child.stderr);

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = line.match(/"port":(\d+)/);
      if (match) resolve(match[1]);
    });
    void errorOutput.then((output) => reject(new Error(output)));
  });

  /** Resolves to the exit code. */
  async function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, stopProcess };
}
