import { ompDriver } from './ompDriver';
import { describeTerminalSessions } from './terminalSuite';

describeTerminalSessions(ompDriver);
