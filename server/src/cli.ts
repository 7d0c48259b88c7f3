#!/usr/bin/env node
import { Command } from 'commander';
import { checkGatewayModule } from './commands/checkGatewayModule';
import { importSiteList } from './commands/importSiteList';
import { serve } from './commands/serve';
import { SetupError } from './core/settings';

const program = new Command('drug-test-ordering')
  .description('Settings come from the environment; see docs/operating.md.')
  .showHelpAfterError();

program
  .command('serve')
  .description('run the server')
  .option(
    '--sandbox',
    'with the browser app, a local inbox, test cards and sample sites',
  )
  .action(options => serve(Boolean(options.sandbox)));

program
  .command('sites')
  .description('manage collection sites')
  .command('import <file>')
  .description("replace a running server's site directory with a CSV file")
  .action(importSiteList);

program
  .command('gateway')
  .description('work on a billing gateway')
  .command('check <module>')
  .description("run the conformance suite, in the processor's test mode")
  .action(checkGatewayModule);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
// An operator's gateway may hold connections open. The callback waits for piped output.
process.stdout.write('', () => process.exit());
