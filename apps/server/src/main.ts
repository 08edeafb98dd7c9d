import { Command } from 'commander';
import { backupCommand } from './cli/backup.ts';
import { calculateCommand } from './cli/calculate.ts';
import { demoCommand } from './cli/demo.ts';
import { importCommand } from './cli/import.ts';
import { moveToPostgresCommand } from './cli/move-to-postgres.ts';
import { recoverCommand } from './cli/recover.ts';
import { restoreCommand } from './cli/restore.ts';
import { rotateKeyCommand } from './cli/rotate-key.ts';
import { serveCommand } from './cli/serve.ts';
import { verifyCommand } from './cli/verify.ts';
import { version } from './paths.ts';

// Each command imports its machinery when it runs, so that none pays for another's start-up.
const program = new Command('timekeeping').description('Timekeeping for teams and field crews').version(version);
for (const command of [
  serveCommand,
  demoCommand,
  calculateCommand,
  importCommand,
  verifyCommand,
  recoverCommand,
  rotateKeyCommand,
  backupCommand,
  restoreCommand,
  moveToPostgresCommand,
])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  const { code, message, port } = error as NodeJS.ErrnoException & { port?: number };
  console.error(
    `timekeeping: ${code === 'EADDRINUSE' ? `Port ${port} is in use. Choose another with --port.` : message || code}`,
  );
  process.exitCode = 1;
}
