import { startPostgres } from './postgres.js';

/** Vitest's global setup for the `postgres` project. @param {import('vitest/node').TestProject} project */
export default async function setup(project) {
  const { url, stop } = await startPostgres();
  // Not `process.env`, which the `sqlite` project's workers would inherit too.
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: url };
  return stop;
}
