import type { Page } from '@playwright/test'

/** Lists the visible controls that lack a role or a label, or are too small for a thumb. */
export function findControlProblems(page: Page) {
  return page.evaluate(() => {
    const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox']
    const MIN_TARGET_SIZE = 44
    // react-native-web gives every pressable view a pointer cursor.
    const isControl = (element: Element) =>
      getComputedStyle(element).cursor === 'pointer' &&
      getComputedStyle(element.parentElement!).cursor !== 'pointer'

    return [...document.querySelectorAll('body *')]
      .filter(
        (element) =>
          element.checkVisibility() && isControl(element) && !element.closest('[aria-hidden=true]'),
      )
      .flatMap((element) => {
        const { width, height } = element.getBoundingClientRect()
        const problems = [
          !CONTROL_ROLES.includes(element.getAttribute('role') ?? '') && 'no role',
          !element.getAttribute('aria-label') && 'no label',
          Math.round(Math.min(width, height)) < MIN_TARGET_SIZE && `target of ${width} x ${height}`,
        ]
        return problems
          .filter(Boolean)
          .map((problem) => `${element.getAttribute('aria-label') ?? element.textContent}: ${problem}`)
      })
  })
}

/** Lists the visible words that are broken across lines, or that leave their card or the screen. */
export function findTextProblems(page: Page) {
  return page.evaluate(() => {
    /** Longer runs are addresses, which may break anywhere. */
    const WORD_PATTERN = /(?<![\p{L}\d./])[\p{L}\d]{2,20}(?![\p{L}\d]|\.\p{L}|\/)/gu

    function findContainer(element: Element): Element {
      const hasBorder = parseFloat(getComputedStyle(element).borderBottomWidth) > 1
      return hasBorder || !element.parentElement ? element : findContainer(element.parentElement)
    }

    const problems = []
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement!.checkVisibility()) continue
      const bounds = findContainer(node.parentElement!).getBoundingClientRect()
      for (const { 0: word, index } of node.textContent!.matchAll(WORD_PATTERN)) {
        const range = new Range()
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        const { left, right } = range.getBoundingClientRect()
        if (range.getClientRects().length > 1) problems.push(`"${word}" is broken across lines`)
        if (left < bounds.left || right > Math.min(bounds.right, innerWidth))
          problems.push(`"${word}" overflows`)
      }
    }
    return problems
  })
}
