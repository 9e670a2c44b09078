import { test as base, expect, type Page } from '@playwright/test'
import type { Point } from '@/domain/geometry'
import { getLetter, getReferenceStrokes, LETTERS } from '@/domain/letters'
import type { Language } from '@/domain/settings'
import { getTranslator } from '@/i18n/translations'

/** Saturday, 22 May 2027, 12:00 in Sofia. */
const DEFAULT_PARAMETERS = { now: '2027-05-22T09:00:00Z', seed: 1 }
/** Every third reference point is enough for a faithful trace. */
const POINT_STEP = 3

/** Drives the preview as a learner would: by visible labels and real pointer movements. */
export function createPreview(page: Page, baseParameters: { language?: Language } = {}) {
  const t = getTranslator(baseParameters.language ?? 'en')
  const findByTestId = (testId: string | RegExp) => page.getByTestId(testId).filter({ visible: true })
  const findText = (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true })
  const findButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last()
  const pressButton = (name: string | RegExp) => findButton(name).click()

  async function openPath(path: string, parameters = {}) {
    const values = Object.entries({ ...DEFAULT_PARAMETERS, ...baseParameters, ...parameters })
    await page.goto(`${path}?${new URLSearchParams(values.map(([name, value]) => [name, String(value)]))}`)
    const isLoadPending = 'storage' in parameters && parameters.storage === 'pending'
    await (isLoadPending ? findByTestId('loading') : page.getByRole('heading').first()).waitFor({
      state: 'attached',
    })
  }

  async function drawStrokes(strokes: Point[][]) {
    const pad = findByTestId('writing-pad')
    await pad.hover()
    const box = (await pad.boundingBox())!
    for (const points of strokes) {
      const samples = points.filter((_, index) => index % POINT_STEP === 0 || index === points.length - 1)
      for (const [index, { x, y }] of samples.entries()) {
        await page.mouse.move(box.x + x * box.width, box.y + y * box.height)
        if (index === 0) await page.mouse.down()
      }
      await page.mouse.up()
    }
  }

  async function checkDrawing(strokes: Point[][]) {
    await drawStrokes(strokes)
    await pressButton(t('pad.check'))
  }

  /** Writes the hiragana that the prompt names. */
  async function writePromptedLetter() {
    const reading = await findByTestId('prompt-reading').innerText()
    await checkDrawing(getReferenceStrokes(getLetter(`hira_${reading}`)))
  }

  async function writeRound(letterCount: number) {
    for (let index = 0; index < letterCount; index++) {
      await writePromptedLetter()
      await pressButton(t('common.continue'))
    }
  }

  async function answerFlashcard(isCorrect: boolean) {
    const choices = findByTestId(/^choice-/)
    await choices.first().waitFor()
    const choiceIds = await choices.evaluateAll((elements) =>
      elements.map((element) => element.dataset.testid!),
    )
    const glyph = findByTestId(/^question-/)
    const glyphId = (await glyph.count()) > 0 && (await glyph.getAttribute('data-testid'))
    const title = await page.getByRole('heading').innerText()
    const answerIds = LETTERS.filter(({ id, reading }) =>
      glyphId ? glyphId === `question-${id}` : title === t('flashcards.readingToGlyph', { reading }),
    ).map(({ id }) => `choice-${id}`)
    await findByTestId(choiceIds.find((id) => answerIds.includes(id) === isCorrect)!).click()
  }

  async function playFlashcards(correctCount: number) {
    for (let index = 0; index < 10; index++) {
      await answerFlashcard(index < correctCount)
      await pressButton(t('common.continue'))
    }
  }

  return {
    page,
    t,
    findByTestId,
    findText,
    findButton,
    pressButton,
    openPath,
    drawStrokes,
    checkDrawing,
    writePromptedLetter,
    writeRound,
    answerFlashcard,
    playFlashcards,
  }
}

export type Preview = ReturnType<typeof createPreview>

/** Every test fails on an uncaught error, and on any request that leaves the preview's own server. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page, baseURL }, runTest, testInfo) => {
    const problems: string[] = []
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`))
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`)
        return route.abort()
      },
    )
    await runTest(createPreview(page, testInfo.project.metadata.urlParameters))
    expect(problems).toEqual([])
  },
})
