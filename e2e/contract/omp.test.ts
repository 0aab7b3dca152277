import { ompFixture } from './ompFixture';
import { describeRealAgentContract } from './realAgentContract';

describeRealAgentContract(ompFixture);
