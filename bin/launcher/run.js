import { spawn } from 'node:child_process';

/** A failure whose message tells the person what to do, so it is shown without a stack trace. */
export class SetupError extends Error {}

/** Progress goes to standard error, since standard output belongs to the command's result. @param {string} message */
export function progress(message) {
  process.stderr.write(`${message}\n`);
}

/**
 * Runs a program with all its output on standard error, and rejects if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export function run(program, args, options) {
  return new Promise((resolve, reject) => {
    /** @param {string} reason */
    const fail = (reason) => reject(new SetupError(`"${[program, ...args].join(' ')}" failed (${reason}).`));
    const child = spawn(program, args, { stdio: ['ignore', 2, 2], ...options });
    // An install or a build that outlived this process would go on writing after its lock is free.
    /** @param {NodeJS.Signals} signal */
    const stopBoth = (signal) => {
      child.kill(signal);
      process.kill(process.pid, signal);
    };
    process.once('SIGTERM', stopBoth);
    child.on('error', (error) => fail(error.message));
    child.on('close', (code, signal) => {
      process.off('SIGTERM', stopBoth);
      if (code === 0) resolve();
      else fail(signal || `exit code ${code}`);
    });
  });
}
