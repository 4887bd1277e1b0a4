import type Axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Returns one line for each element with a serious or critical axe finding. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core') });
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof Axe }).axe.run({
      resultTypes: ['violations'],
      // A row's or card's second line is its accessibilityHint, which a browser does not expose.
      rules: { 'label-content-name-mismatch': { enabled: false } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}
