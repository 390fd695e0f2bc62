import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './support/fixtures';
import { testScenarios } from './support/testScenarios';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// A phone scrolls by touch or by screen reader gesture, so a scroll view needs no keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

testScenarios(async page => {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();

  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(descriptions).toEqual([]);
});
