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
    spawn(program, args, { stdio: ['ignore', 2, 2], ...options })
      .on('error', (error) => fail(error.message))
      .on('exit', (code, signal) => (code === 0 ? resolve() : fail(signal || `exit code ${code}`)));
  });
}
