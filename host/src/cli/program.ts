import { AGENT_KINDS } from '@porthole/protocol';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import type { CreateAdapter } from '../agents/adapterLoader';
import { HOST_VERSION, type Installation } from '../installation';
import { runConnect } from './connectCommand';
import { runEvents } from './eventsCommand';
import { EXIT_USAGE } from './exitCodes';
import { runAnswer, runList, runNew, runResume, runSend } from './sessionCommands';

const SESSION_HELP = 'a session id from `porthole list`';
const FORCE_HELP = 'end running turns without asking';
const HELP_FOOTER = `
When the output is not a terminal, commands print one JSON record a line.
Exit codes: 0 done, 1 failed, 2 wrong usage, 3 not running (status).`;

function parseWholeNumber(value: string): number {
  if (!/^\d{1,15}$/.test(value.trim())) throw new InvalidArgumentError('Enter a whole number.');
  return Number(value);
}

function parseChoiceNumbers(value: string): number[] {
  return value.split(',').map(parseWholeNumber);
}

function parsePort(value: string): number {
  const port = parseWholeNumber(value);
  if (port < 1 || port > 65535) throw new InvalidArgumentError('Enter a port between 1 and 65535.');
  return port;
}

function createPortOption(): Option {
  return new Option('--port <port>', "the SSH server's port").argParser(parsePort).default(22);
}

function addSetupCommands(program: Command, installation: Installation): void {
  program.commandsGroup('Set-up:');
  program
    .command('start')
    .description('start the session manager, or replace an outdated one')
    .option('--force', FORCE_HELP)
    .action(async options => (await import('./daemonCommands')).runStart(installation, options));
  program
    .command('stop')
    .description('stop the session manager')
    .option('--force', FORCE_HELP)
    .action(async options => (await import('./daemonCommands')).runStop(installation, options));
  program
    .command('status')
    .description('show whether the session manager is running')
    .action(async () => (await import('./daemonCommands')).runStatus(installation));
  program
    .command('doctor')
    .description('check the SSH server, the agents and the rest of the set-up')
    .addOption(createPortOption())
    .action(async options => (await import('./doctorCommand')).runDoctor(installation, options));
  program
    .command('pair')
    .description('show a QR code that adds this computer to the app')
    .option('--address <address>', 'the address that the phone reaches this computer at')
    .addOption(createPortOption())
    .action(async options => (await import('./pairCommand')).runPair(options));
  program
    .command('hooks')
    .description('let the phone answer sessions started in a terminal')
    .addArgument(
      new Argument('<action>', "add or remove the agents' hooks").choices(['enable', 'disable']),
    )
    .action(async action => (await import('./hooksCommand')).runHooks(installation, action));
}

function addChatCommands(program: Command, installation: Installation): void {
  program.commandsGroup('Chats:');
  program
    .command('list')
    .description('list the chats')
    .action(() => runList(installation));
  program
    .command('new')
    .description('start a chat')
    .argument('[directory]', 'the folder to work in', '.')
    .addOption(
      new Option('--agent <agent>', 'the agent').choices(AGENT_KINDS).makeOptionMandatory(),
    )
    .option('--model <model>', "the model, in place of the agent's default")
    .option('--effort <level>', "the effort level, in place of the agent's default")
    .option('--trust', "let the folder's own agent configuration run programs")
    .action((directory, options) => runNew(installation, directory, options));
  program
    .command('events')
    .description("print a chat's messages")
    .argument('<session>', SESSION_HELP)
    .option('--after <seq>', 'start after this event number', parseWholeNumber)
    .option('-f, --follow', 'keep printing new events')
    .action((sessionId, options) => runEvents(installation, sessionId, options));
  program
    .command('send')
    .description('send a message')
    .argument('<session>', SESSION_HELP)
    .argument('[text]', 'the message; read from standard input when omitted')
    .action((sessionId, text) => runSend(installation, sessionId, text));
  program
    .command('answer')
    .description('answer an approval, question or picker')
    .argument('<session>', SESSION_HELP)
    .argument('<seq>', "the request's event number", parseWholeNumber)
    .argument('[choice]', 'a choice number, or several as in 1,3', parseChoiceNumbers)
    .option('--text <text>', 'a written answer, or a note with a refusal')
    .option('--make-default', "make a picker's choice the agent's default")
    .action((sessionId, requestSeq, choiceNumbers = [], options) =>
      runAnswer(installation, sessionId, requestSeq, choiceNumbers, options),
    );
  program
    .command('resume')
    .description("continue a chat in the agent's own interface")
    .argument('<session>', SESSION_HELP)
    .action(sessionId => runResume(installation, sessionId));
}

function addIntegrationCommands(
  program: Command,
  installation: Installation,
  createAdapter: CreateAdapter,
): void {
  program.commandsGroup('For other programs:');
  program
    .command('connect')
    .description('speak the host protocol on standard input and output')
    .action(() => runConnect(installation));
  program
    .command('daemon')
    .description('run in the foreground, for launchd or systemd')
    .action(async () =>
      (await import('../server/runDaemon')).runDaemon(installation, createAdapter),
    );
}

export async function runProgram(
  installation: Installation,
  createAdapter: CreateAdapter,
): Promise<void> {
  const program = new Command('porthole')
    .description("Connects the Porthole app to this computer's coding agents.")
    .version(HOST_VERSION)
    .helpCommand(false)
    .configureHelp({ subcommandTerm: command => command.name() })
    .showHelpAfterError('Add --help to see the usage.')
    .addHelpText('after', HELP_FOOTER)
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT_USAGE));

  addSetupCommands(program, installation);
  addChatCommands(program, installation);
  addIntegrationCommands(program, installation, createAdapter);
  await program.parseAsync();
}
