import type { Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'searchbox',
  'slider',
  'spinbutton',
  'switch',
  'tab',
  'textbox',
] as const;

/** Returns the HTML of each control whose accessible name has only spaces or icon font glyphs. */
export async function findUnnamedControls(page: Page): Promise<string[]> {
  const controlsByRole = await Promise.all(
    CONTROL_ROLES.map((role) =>
      page
        .getByRole(role, { name: /^[\s\uE000-\uF8FF]*$/ })
        .evaluateAll((controls) => controls.map((control) => control.outerHTML)),
    ),
  );
  return controlsByRole.flat();
}

/**
 * Returns the HTML of each text, control and drawing that crosses a side of the viewport outside a
 * horizontal scroller or a header that scrolls with one. Empty views are skipped, because
 * background shapes are clipped on purpose.
 */
export function findOverflowingContent(page: Page): Promise<string[]> {
  return page.locator('body *').evaluateAll((elements) => {
    const scrollers = elements.filter(
      (element) =>
        getComputedStyle(element).overflowX === 'auto' ||
        element.matches('[data-testid="scrolling-header"]'),
    );
    return elements
      .filter((element) => {
        const hasOwnText = [...element.childNodes].some((node) => node instanceof Text);
        return hasOwnText || element.matches('button, input, textarea, svg, [role]');
      })
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
      })
      .filter((element) => !scrollers.some((scroller) => scroller.contains(element)))
      .map((element) => element.outerHTML);
  });
}
