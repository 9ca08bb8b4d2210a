import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a Node script. `waitForOutput(pattern)` resolves to the first match in its output. */
export function spawnScript(scriptPath, environment) {
  const child = spawn(process.execPath, [scriptPath], {
    env: { ...process.env, ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      const hasExited = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exitCode.then(() => true),
      ]);
      if (hasExited) {
        throw new Error(`${scriptPath} exited with output: ${output}`);
      }
    }
    return output.match(pattern);
  }

  return {
    exitCode,
    waitForOutput,
    getOutput: () => output,
    stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs what `npm run server` runs, on a free loopback port. */
export function spawnServer(environment) {
  return spawnScript('server/main.js', {
    HOST: '127.0.0.1',
    PORT: '0',
    MAIL_FROM: 'Downstep <codes@example.com>',
    CODE_SECRET: 'a-secret-only-for-tests',
    ...environment,
  });
}

export async function startServerProcess(environment) {
  const server = spawnServer(environment);
  const [, port] = await server.waitForOutput(/"port":(\d+),/);
  return { ...server, url: `http://127.0.0.1:${port}` };
}
