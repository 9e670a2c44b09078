import { expect } from '@playwright/test'
import { findControlProblems } from './pageAudits'
import { test } from './preview'
import { openScene, SCENES } from './scenes'

// The `preview` fixture fails a test on any outside request, so this walk is also acceptance check 12.
for (const [name, scene] of Object.entries(SCENES)) {
  test(`check 12: ${name} works offline, with accessible controls`, async ({ preview, page }) => {
    await openScene(preview, scene)
    await expect.poll(() => findControlProblems(page)).toEqual([])
  })
}

test('check 12: a clip plays offline', async ({ preview, page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('playing', () => (document.body.dataset.playedClip = this.src))
      return play.call(this)
    }
  })
  await preview.openPath('/letter/hira_ka', { fixture: 'empty' })
  await preview.pressButton('Play sound')
  await expect(page.locator('body')).toHaveAttribute('data-played-clip', /\/ka\..*m4a$/)
})

test('the walk reports a control that has lost its role and label', async ({ preview, page }) => {
  await preview.openPath('/', { fixture: 'empty' })
  await preview.findButton('Review').evaluate((element) => {
    element.removeAttribute('role')
    element.removeAttribute('aria-label')
  })
  expect(await findControlProblems(page)).toEqual(['Review: no role', 'Review: no label'])
})
