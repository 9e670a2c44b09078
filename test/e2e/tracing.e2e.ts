import { expect } from '@playwright/test'
import { getLetter, getReferenceStrokes } from '@/domain/letters'
import { test } from './preview'

const KA = getReferenceStrokes(getLetter('hira_ka'))

test('a traced letter is still in its stats after a reload', async ({ preview, page }) => {
  await preview.openPath('/')
  for (const label of ['Continue', 'Continue', 'Not now']) await preview.pressButton(label)
  await page.getByRole('tab', { name: 'Alphabets' }).click()
  await preview.pressButton(/^ka, Hiragana/)
  await preview.pressButton('Practice')
  await preview.checkDrawing(KA.slice(0, 2))
  await expect(preview.findText('1 stroke missing')).toBeVisible()

  await preview.pressButton('Close')
  await page.reload()
  await expect(page.getByLabel('1 time drawn')).toBeVisible()
  await expect(page.getByLabel(/^6\d best$/)).toBeVisible()
})

test('the demo animates the diagram and then restores it', async ({ preview, page }) => {
  await preview.openPath('/letter/hira_ka', { fixture: 'empty' })
  const captureCanvas = async () => (await page.locator('canvas').screenshot()).toString('base64')
  await preview.pressButton('Play demo')
  const demoImage = await captureCanvas()
  await expect.poll(captureCanvas).not.toBe(demoImage)
  await expect(preview.findButton('Play demo')).toBeVisible()
})

test('ink appears under the finger before it lifts', async ({ preview, page }) => {
  await preview.openPath('/memory', { fixture: 'beginner' })
  const pad = preview.findByTestId('writing-pad')
  const capturePad = async () => (await pad.screenshot()).toString('base64')
  await pad.hover({ position: { x: 60, y: 60 } })
  await page.waitForTimeout(1000)
  const emptyImage = await capturePad()
  await page.mouse.down()
  await expect.poll(capturePad).not.toBe(emptyImage)
})

for (const fontScale of [1, 2]) {
  test(`at 320 x 568 with text at ${fontScale * 100}%, the result neither moves nor covers the pad`, async ({
    preview,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await preview.openPath('/trace/kata_n', { fixture: 'empty', fontScale, insetTop: 20 })
    await preview.drawStrokes(getReferenceStrokes(getLetter('kata_so')))
    const pad = preview.findByTestId('writing-pad')
    const padBox = (await pad.boundingBox())!
    await preview.pressButton('Check')
    await expect(preview.findButton('Try again')).toBeInViewport({ ratio: 1 })

    const scoreBox = (await page.getByLabel(/^Score \d+ of 100$/).boundingBox())!
    const toastBox = (await preview.findByTestId('toast').boundingBox())!
    expect(await pad.boundingBox()).toEqual(padBox)
    expect(scoreBox.y).toBeGreaterThan(padBox.y + padBox.height)
    expect(toastBox.y + toastBox.height).toBeLessThan(padBox.y)
  })
}
