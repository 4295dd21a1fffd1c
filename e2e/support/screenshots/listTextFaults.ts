import type { Page } from '@playwright/test';

/** Lists visible text that overflows its box, breaks inside a word, or is not meant for users. */
export function listTextFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1.5;
    const PROGRAMMER_TEXT = /\{\{|\bundefined\b|\bNaN\b|Invalid Date|\[object |^[a-z]+(_[a-z]+)+$/;
    // A longer word, such as an e-mail address, may have to break.
    const UNBREAKABLE_WORD = /(?<=^|\s)(\p{L}{2,13}|[−+-]?\$?[\d,]+\.\d\d)(?=[\s,.:?]|$)/gu;

    function listRects(node: Text, start = 0, end = node.length): DOMRect[] {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(rect => rect.width > 0);
    }

    function isDrawnBox(style: CSSStyleDeclaration): boolean {
      return (
        style.overflowX !== 'visible' ||
        style.borderRightWidth !== '0px' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)'
      );
    }

    function isOverflowing(node: Text): boolean {
      // A line's trailing space hangs outside its box, so each word is measured alone.
      const rects = [...node.data.matchAll(/\S+/g)].flatMap(word =>
        listRects(node, word.index, word.index + word[0].length),
      );
      for (let element = node.parentElement; element; element = element.parentElement) {
        const style = getComputedStyle(element);
        const isTruncated = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
        if (isTruncated || style.overflowX === 'auto' || style.overflowX === 'scroll') {
          return false;
        }
        const box = element.getBoundingClientRect();
        const isOutside = (rect: DOMRect): boolean =>
          rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX;
        if (isDrawnBox(style) && rects.some(isOutside)) {
          return true;
        }
      }
      return false;
    }

    function findBrokenWord(node: Text): string | undefined {
      return [...node.data.matchAll(UNBREAKABLE_WORD)].find(word => {
        const rects = listRects(node, word.index, word.index + word[0].length);
        return new Set(rects.map(rect => rect.top)).size > 1;
      })?.[0];
    }

    const faults = new Set<string>();
    if (document.documentElement.scrollWidth > window.innerWidth) {
      faults.add('the page scrolls horizontally');
    }
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement;
      if (!element?.checkVisibility() || element.closest('[aria-hidden="true"], textarea, svg')) {
        continue;
      }
      const brokenWord = findBrokenWord(node);
      if (brokenWord) {
        faults.add(`"${brokenWord}" breaks across lines`);
      }
      if (isOverflowing(node)) {
        faults.add(`"${node.data}" overflows its box`);
      }
      if (PROGRAMMER_TEXT.test(node.data)) {
        faults.add(`"${node.data}" is not text for users`);
      }
    }
    return [...faults];
  });
}
