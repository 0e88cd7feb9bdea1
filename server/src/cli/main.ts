#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../package.json';
import { OperatorError } from '../config';
import { addDemoCommand } from './demo';
import { addLinkCommands } from './links';
import { addModelsCommands } from './models';
import { addServeCommand } from './serve';
import { addStorageCommands } from './storage';

/** The system's refusals, such as a folder that may not be written, name their cause and are no fault of the code. */
function explain(error: unknown): string | undefined {
  if (error instanceof OperatorError || (error instanceof Error && 'syscall' in error)) return error.message;
  if (error instanceof Error && error.name === 'SqliteError')
    return `Cannot use the database in DATA_DIR: ${error.message}`;
  return undefined;
}

const program = new Command('live-chat-crm')
  .description('A sales inbox for six channels. Settings come from the environment: see docs/configuration.md.')
  .version(version)
  .showHelpAfterError();
addServeCommand(program);
addDemoCommand(program);
addStorageCommands(program);
addLinkCommands(program);
addModelsCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  const explanation = explain(error);
  if (!explanation) throw error;
  console.error(explanation);
  process.exit(1);
}
