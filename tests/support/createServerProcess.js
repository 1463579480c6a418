import { spawn } from 'node:child_process';

import { isUrlReady, waitUntil } from '../../dev/waitUntil.js';

/** Controls a process of the server binary that has the settings in `environment`. */
export function createServerProcess(binaryPath, environment) {
  const healthUrl = `http://${environment.BIND_ADDRESS}/health`;
  let child;
  let exitCode;
  let log = '';

  function appendToLog(text) {
    log += text;
  }

  function isHealthy() {
    if (child.exitCode !== null)
      throw new Error(`${binaryPath} exited with ${child.exitCode}: ${log}`);
    return isUrlReady(healthUrl);
  }

  async function start() {
    child = spawn(binaryPath, { env: { ...process.env, RUST_LOG: 'warn', ...environment } });
    exitCode = new Promise((resolve) => child.once('close', resolve));
    child.stdout.on('data', appendToLog);
    child.stderr.on('data', appendToLog);
    child.on('error', appendToLog);
    await waitUntil(isHealthy, { description: healthUrl });
  }

  /** Resolves to the exit code, which is null when the signal ended the process. */
  function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }

  async function restart() {
    await kill();
    await start();
  }

  return { start, kill, restart, getPid: () => child.pid, getLog: () => log };
}
