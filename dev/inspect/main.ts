import { Command } from 'commander';

import { accountsCommand } from './accounts';
import { imageCommand } from './image';
import { linksCommand } from './links';
import { payloadCommand } from './payload';
import { safeCommand } from './safe';

void new Command('inspect')
  .description('Runs the app’s own readers on files, and prints one JSON line for each input.')
  .addCommand(payloadCommand)
  .addCommand(imageCommand)
  .addCommand(linksCommand)
  .addCommand(accountsCommand)
  .addCommand(safeCommand)
  .parseAsync();
