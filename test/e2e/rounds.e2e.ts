import { expect } from '@playwright/test'
import { getLetter, getReferenceStrokes } from '@/domain/letters'
import { test } from './preview'

test('a first launch reaches a met goal by answering and drawing', async ({ preview, page }) => {
  await preview.openPath('/')
  await preview.pressButton('Continue')
  await page.getByRole('radio', { name: /^Easy start/ }).click()
  await preview.pressButton('Continue')
  await preview.pressButton('Remind me')

  await preview.pressButton('Flashcards')
  await preview.playFlashcards(7)
  await expect(preview.findText('7/10 correct')).toBeVisible()
  await preview.pressButton('Done')

  await preview.pressButton('Write 4 more')
  await preview.writeRound(4)
  await expect(preview.findText('Goal reached!')).toBeVisible()
  await preview.pressButton('Done')
  await expect(preview.findButton(/^Daily goal: 5 of 5.*4 letters written, 1 flashcard round$/)).toBeVisible()
})

test('a Memory round earns five points', async ({ preview }) => {
  await preview.openPath('/', { fixture: 'beginner' })
  await preview.pressButton('Memory')
  await preview.writeRound(5)
  await expect(preview.findText('5 of 10 today')).toBeVisible()
})

test('a Listening round is played by its clips alone', async ({ preview, page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype
    const readings: string[] = []
    HTMLMediaElement.prototype.play = function () {
      readings.push(this.src.match(/audio(?:\/|%2F)(\w+)\./)![1])
      document.body.dataset.readings = readings.join()
      return play.call(this)
    }
  })
  const getReading = async (index: number) =>
    (await page.getAttribute('body', 'data-readings'))?.split(',')[index]
  await preview.openPath('/', { fixture: 'beginner' })
  await preview.pressButton('Listening')
  await preview.pressButton(/^Katakana/)
  for (let index = 0; index < 5; index++) {
    await expect.poll(() => getReading(index)).toBeDefined()
    await preview.checkDrawing(getReferenceStrokes(getLetter(`kata_${await getReading(index)}`)))
    await preview.pressButton('Continue')
  }
  await expect(preview.findText(/^Listening · average (9\d|100)$/)).toBeVisible()
})

test('a Review round clears the due letters', async ({ preview }) => {
  await preview.openPath('/', { fixture: 'month' })
  await preview.pressButton('Review')
  await preview.writeRound(4)
  await preview.pressButton('Done')
  await expect(preview.findText('No reviews due')).toBeVisible()
})
