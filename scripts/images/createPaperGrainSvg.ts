import { createSeededRandom } from '../../dev/createSeededRandom'

export const PAPER_GRAIN_SIZE = 128

const SEED = 92
/** Mid-grey darkens the light paper and lightens the dark paper by similar amounts. */
const SPECK_COLOR = '#808080'
/** Each pixel takes one entry at random. Few distinct values keep the PNG small. */
const SPECK_OPACITIES = [0, 0, 0, 0.02, 0.02, 0.04, 0.04, 0.065]

/** The pixels are independent of each other, so the tile repeats without a seam. */
export function createPaperGrainSvg(): string {
  const random = createSeededRandom(SEED)
  const specks = Array.from({ length: PAPER_GRAIN_SIZE ** 2 }, (_, index) => {
    const x = index % PAPER_GRAIN_SIZE
    const y = Math.floor(index / PAPER_GRAIN_SIZE)
    const opacity = SPECK_OPACITIES[Math.floor(random() * SPECK_OPACITIES.length)]
    return `<rect x="${x}" y="${y}" width="1" height="1" fill-opacity="${opacity}"/>`
  })
  return `<svg viewBox="0 0 ${PAPER_GRAIN_SIZE} ${PAPER_GRAIN_SIZE}" fill="${SPECK_COLOR}">${specks.join('')}</svg>`
}
