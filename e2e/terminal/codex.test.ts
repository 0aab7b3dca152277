import { codexDriver } from './codexDriver';
import { describeTerminalSessions } from './terminalSuite';

describeTerminalSessions(codexDriver);
