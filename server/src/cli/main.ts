#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from '../config';
import { addServeCommand } from './serve';

const program = new Command('live-chat-crm').description(
  'A sales inbox for six channels. Settings come from the environment: see docs/configuration.md.',
);
addServeCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
