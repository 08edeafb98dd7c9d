// Loaded into a server's process.
import { flushCompileCache } from 'node:module';

// SIGUSR2 puts its clock past the claim that any other server holds on a job.
const realNow = Date.now;
let aheadMs = 0;
Date.now = () => realNow() + aheadMs;
process.on('SIGUSR2', () => {
  aheadMs += 4 * 60_000;
});

// Node saves this cache on exit, which a killed process never reaches.
setInterval(flushCompileCache, 1000).unref();
