import { expect, type Page } from '@playwright/test';

/** Runs in the page. The document's own width says nothing, since every scroll view clips what is inside it. */
function findOverflows() {
  const scrollsSideways = (element: Element | null) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  const sticksOut = ({ left, right, width }: DOMRect) => width > 1 && (left < -1 || right > innerWidth + 1);
  // Text can spill out of a box that itself fits.
  const spills = (element: Element) =>
    getComputedStyle(element).overflowX === 'visible' &&
    [...element.childNodes].some((node) => {
      const range = document.createRange();
      range.selectNode(node);
      return node.nodeType === Node.TEXT_NODE && sticksOut(range.getBoundingClientRect());
    });
  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => sticksOut(element.getBoundingClientRect()) || spills(element))
    .filter((element) => !scrollsSideways(element.parentElement))
    .map((element) => element.textContent.slice(0, 80) || element.outerHTML.slice(0, 120));
}

/** What reaches past either side of the screen, other than in a view that is meant to scroll sideways. */
export const overflowsOf = (page: Page) => page.evaluate(findOverflows);

export const expectToFit = (page: Page, name: string) =>
  expect.poll(() => overflowsOf(page), { message: `${name} fits` }).toEqual([]);
