import { Command } from 'commander';

import { addDevicesCommands } from './cli/devices.command';
import { addEnrollCommand } from './cli/enroll.command';
import { addOsCommands } from './cli/os.command';
import { note, reportFailure } from './cli/output';
import { addStatusCommand } from './cli/status.command';
import { addThreatsCommands } from './cli/threats.command';

const program = new Command('admin')
  .description("The administrator's console for the Merlon server at DATABASE_URL.")
  .option('--json', 'print JSON in place of text')
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: (text) => text.trimEnd().split('\n').forEach(note) })
  .showHelpAfterError('(add --help for usage)');

addStatusCommand(program);
addEnrollCommand(program);
addDevicesCommands(program);
addThreatsCommands(program);
addOsCommands(program);

// Whoever pipes a long table into `head` has seen enough.
process.stdout.on('error', (error) => error.code === 'EPIPE' || reportFailure(error));
program.parseAsync().catch(reportFailure);
