import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Person } from './person';

/** Checks the screen once `landmark`, a part of its content, has loaded. */
export async function audit(person: Person, landmark: string | RegExp) {
  await person.sees(landmark);
  const { violations } = await new AxeBuilder({ page: person.page }).setLegacyMode().analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(grave, `The screen with ${landmark}`).toEqual([]);
}
