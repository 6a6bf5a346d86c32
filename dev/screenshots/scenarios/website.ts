import type { Scenario } from '../scenario';
import { ACCOUNT_FLOWS } from './website/accountFlows';
import { BROWSING_FLOWS } from './website/browsingFlows';
import { EDITING_FLOWS } from './website/editingFlows';
import { clickLink, createScenarios } from './website/flow';

const otherWidthsScenario: Scenario = {
  name: 'width',
  frontend: 'website',
  viewport: 'wideDesktop',
  async run({ page, capture, setViewport }) {
    await clickLink(page, 'The Holiday Angel');
    await capture('1920');
    await setViewport('tablet');
    await capture('820');
  },
};

export const scenarios: Scenario[] = [
  ...[...ACCOUNT_FLOWS, ...BROWSING_FLOWS, ...EDITING_FLOWS].flatMap(createScenarios),
  otherWidthsScenario,
];
