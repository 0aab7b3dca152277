import { createDemoHost, type DemoHost, type DemoHostOptions } from '../../src/demo/demoHost';
import { CART_TOTALS, FLAKY_CHECKOUT } from '../../src/demo/scenarios/endedTurns';
import { EDGE_CASE_SCENARIOS } from './edgeCaseScenarios';
import { NO_AGENT_OVERRIDES, OFFICE_OVERRIDES, overrideHandlers } from './handlerOverrides';

/** Computers that the fake SSH client simulates. */
export const SAMPLE_HOSTS = {
  studio: { name: 'Studio Mac', address: 'studio.example', port: 22, username: 'dev' },
  buildServer: { name: 'Build server', address: 'build.example', port: 22, username: 'ci' },
  edgeCases: { name: 'Workstation', address: 'edge-cases.example', port: 22, username: 'dev' },
  empty: { name: 'New laptop', address: 'laptop.example', port: 22, username: 'dev' },
  office: { name: 'Office desktop', address: 'office.example', port: 2222, username: 'dev' },
  noAgents: { name: 'Home server', address: 'home.example', port: 22, username: 'dev' },
};

export type SampleHostName = keyof typeof SAMPLE_HOSTS;

/** Every other address gets Demo's chats. */
const SCENARIOS_BY_ADDRESS = {
  [SAMPLE_HOSTS.buildServer.address]: [FLAKY_CHECKOUT, CART_TOTALS],
  [SAMPLE_HOSTS.edgeCases.address]: EDGE_CASE_SCENARIOS,
  [SAMPLE_HOSTS.empty.address]: [],
  [SAMPLE_HOSTS.office.address]: [],
  [SAMPLE_HOSTS.noAgents.address]: [],
};

const OVERRIDES_BY_ADDRESS = {
  [SAMPLE_HOSTS.office.address]: OFFICE_OVERRIDES,
  [SAMPLE_HOSTS.noAgents.address]: NO_AGENT_OVERRIDES,
};

export function createSampleHost(address: string, options?: DemoHostOptions): DemoHost {
  const host = createDemoHost({ chatScenarios: SCENARIOS_BY_ADDRESS[address], ...options });
  const overrides = OVERRIDES_BY_ADDRESS[address];
  return overrides ? overrideHandlers(host, overrides) : host;
}
