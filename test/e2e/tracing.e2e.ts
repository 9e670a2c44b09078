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

test('the demo draws the strokes over time', async ({ preview, page }) => {
  await page.clock.install()
  await preview.openPath('/letter/hira_ka', { fixture: 'empty' })
  const captureCanvas = async () => (await page.locator('canvas').screenshot()).toString('base64')
  await preview.findButton('Play demo').hover()
  // The clock is stepped, so both captures fall inside the demo however slowly the test runs.
  await page.clock.pauseAt(Date.now() + 60_000)
  await preview.findButton('Play demo').click({ force: true })
  await page.clock.runFor(500)
  const earlyImage = await captureCanvas()
  await page.clock.runFor(1000)
  expect(await captureCanvas()).not.toBe(earlyImage)
  await expect(preview.findButton('Replay')).toBeVisible()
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

test('with reduced motion the score appears without counting up', async ({ preview, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await page.clock.install()
  await preview.openPath('/trace/hira_ka', { fixture: 'month' })
  await preview.drawStrokes(KA)
  await page.clock.pauseAt(Date.now() + 60_000)
  await preview.findButton('Check').click({ force: true })
  await expect(page.getByLabel(/^Score \d+ of 100$/)).toHaveText(/^(9\d|100)$/)
})

test('the grid keeps the traditional gaps of the y and w rows', async ({ preview }) => {
  await preview.openPath('/alphabets', { fixture: 'empty' })
  const getLefts = (readings: string[]) =>
    Promise.all(
      readings.map(
        async (reading) => (await preview.findButton(new RegExp(`^${reading}, `)).boundingBox())!.x,
      ),
    )
  expect(await getLefts(['ya', 'yu', 'yo', 'wa', 'wo', 'n'])).toEqual(
    await getLefts(['a', 'u', 'o', 'a', 'o', 'a']),
  )
})
