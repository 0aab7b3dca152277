import { codexFixture } from './codexFixture';
import { describeRealAgentContract } from './realAgentContract';

describeRealAgentContract(codexFixture);
