import { expect } from '@playwright/test'
import { findTextProblems } from './pageAudits'
import { test } from './preview'
import { openScene, SCENES } from './scenes'

/** Long enough for the score, the stamp and a replayed stroke to finish. */
const ANIMATION_TIMEOUT_MS = 1700

for (const [name, scene] of Object.entries(SCENES)) {
  test(name, async ({ preview, page }, { project }) => {
    const pathPrefix = `screenshots/${project.name.replace('screenshots-', '')}/${name}`

    await openScene(preview, scene)
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
    await page.screenshot({ path: `${pathPrefix}.png` })

    const isScrollable = await page.evaluate(() => {
      const scrollViews = [...document.querySelectorAll('div')].filter(
        (element) =>
          getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > element.clientHeight + 40,
      )
      scrollViews.forEach((element) => (element.scrollTop = element.scrollHeight))
      return scrollViews.length > 0
    })
    if (isScrollable) await page.screenshot({ path: `${pathPrefix}-scrolled.png` })
    expect(await findTextProblems(page)).toEqual([])
  })
}
