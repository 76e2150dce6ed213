import { Command } from 'commander';

import { addOsCommands } from './cli/os.command';
import { reportFailure } from './cli/output';
import { addThreatsCommands } from './cli/threats.command';

const program = new Command('admin')
  .description("The administrator's console for the Merlon server at DATABASE_URL.")
  .option('--json', 'print JSON in place of text')
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('(add --help for usage)');

addThreatsCommands(program);
addOsCommands(program);

program.parseAsync().catch(reportFailure);
