import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { resolveProjectPath } from '../paths.js';

// The first run of the Firebase CLI downloads the Firestore emulator.
const STARTUP_TIMEOUT_MS = 5 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 20 * 1000;

const listChildPids = pid =>
  spawnSync('pgrep', ['-P', String(pid)], { encoding: 'utf8' })
    .stdout?.match(/\d+/g)
    ?.map(Number) ?? [];

/** Does nothing when the process, or the process group for a negative `pid`, has exited. */
const sendSignal = (pid, signal) => {
  try {
    process.kill(pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
};

/** Kills the process group of `pid` and its children: the Firebase CLI gives Java its own group. */
const killWithChildren = pid => {
  sendSignal(pid, 'SIGSTOP');
  for (const target of [...listChildPids(pid), -pid]) {
    sendSignal(target, 'SIGKILL');
  }
};

/**
 * Starts a server process and returns `{ready, stop}`. `ready` resolves when a line of
 * output contains `readyText`; later lines that match `logPattern` are printed.
 */
export const startChildProcess = ({
  name,
  command,
  args,
  env,
  readyText,
  logPattern = /./,
}) => {
  // In its own process group the child gets one SIGINT, from `stop`. A second
  // one, from the terminal, would make the Firebase CLI exit without stopping Java.
  const child = spawn(command, args, {
    cwd: resolveProjectPath(),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = once(child, 'exit');
  const startupLines = [];
  let isReady = false;

  const ready = new Promise((resolve, reject) => {
    const handleLine = line => {
      if (line.includes(readyText)) {
        isReady = true;
        resolve(startupLines);
      } else if (!isReady) {
        startupLines.push(line);
      } else if (logPattern.test(line)) {
        console.log(`[${name}] ${line}`);
      }
    };
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    const rejectStartup = () =>
      reject(
        new Error(
          `The ${name} process did not start:\n${startupLines.join('\n')}`,
        ),
      );
    exited.then(rejectStartup, reject);
    setTimeout(rejectStartup, STARTUP_TIMEOUT_MS).unref();
  });

  return {
    ready,
    async stop() {
      if (child.exitCode !== null || child.signalCode !== null) {
        return;
      }
      if (isReady) {
        child.kill('SIGINT');
      } else {
        // Interrupted during start-up, the Firebase CLI goes on starting and never exits.
        killWithChildren(child.pid);
      }
      const timer = setTimeout(
        () => killWithChildren(child.pid),
        SHUTDOWN_TIMEOUT_MS,
      );
      await exited;
      clearTimeout(timer);
      // The Firebase CLI can exit and leave its function discovery process running.
      sendSignal(-child.pid, 'SIGKILL');
    },
  };
};
