import { THEMES } from '@/theme/tokens'

/** WCAG 2 level AA for body text. */
const MIN_CONTRAST = 4.5

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const findLowContrastPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => getContrast(foreground, background) < MIN_CONTRAST)
      .map((background) => [foreground, background]),
  )

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors, tones }) => {
  const surfaces = [colors.page, colors.card, colors.inset, colors.paper]
  const toneColors = Object.values(tones)

  test('plain text is readable on every surface and tint', () => {
    const backgrounds = [...surfaces, colors.track, ...toneColors.map(({ tint }) => tint)]
    expect(findLowContrastPairs([colors.primary, colors.secondary, colors.ink], backgrounds)).toEqual([])
  })

  test.each(Object.entries(tones))(
    '%s text is readable on every surface and its tint',
    (_name, { text, tint }) => {
      expect(findLowContrastPairs([text], [...surfaces, tint])).toEqual([])
    },
  )

  test('labels are readable on every bright fill', () => {
    expect(
      findLowContrastPairs(
        [colors.onFill],
        toneColors.map(({ fill }) => fill),
      ),
    ).toEqual([])
  })
})
