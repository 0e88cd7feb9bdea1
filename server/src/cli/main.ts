#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '../config';
import { addDemoCommand } from './demo';
import { addLinkCommands } from './links';
import { addModelsCommands } from './models';
import { addServeCommand } from './serve';
import { addStorageCommands } from './storage';

const program = new Command('live-chat-crm').description(
  'A sales inbox for six channels. Settings come from the environment: see docs/configuration.md.',
);
addServeCommand(program);
addDemoCommand(program);
addStorageCommands(program);
addLinkCommands(program);
addModelsCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
