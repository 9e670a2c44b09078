import { expect, type Locator } from '@playwright/test'
import { getLetter, getReferenceStrokes } from '@/domain/letters'
import { test } from './preview'

/** Presses `control`, then presses the centre of `nextControl` as soon as it exists. */
async function tapThrough(control: Locator, nextControl: Locator) {
  // A stopped clock keeps the guard up however slowly the test runs.
  const page = control.page()
  await control.hover()
  await page.clock.pauseAt(Date.now() + 60_000)
  await control.click({ force: true })
  await page.clock.runFor(300)
  await nextControl.click({ force: true })
  await page.clock.resume()
}

test.beforeEach(({ page }) => page.clock.install())

test('a double tap on Check does not skip the result', async ({ preview }) => {
  await preview.openPath('/memory', { fixture: 'empty' })
  await preview.drawStrokes(getReferenceStrokes(getLetter('hira_a')))
  await tapThrough(preview.findButton('Check'), preview.findButton('Continue'))
  await expect(preview.findText(/^Mastered/)).toBeVisible()
})

test('a double tap on Reset progress does not confirm it', async ({ preview }) => {
  await preview.openPath('/settings', { fixture: 'month' })
  await tapThrough(preview.findButton('Reset progress'), preview.findButton('Delete my progress'))
  await expect(preview.findText('Reset all progress?')).toBeVisible()
})

test('a double tap on Listening does not choose a script', async ({ preview }) => {
  await preview.openPath('/', { fixture: 'month' })
  await tapThrough(preview.findButton('Listening'), preview.findButton(/^Hiragana/))
  await expect(preview.findButton(/^Katakana/)).toBeVisible()
})
