import { render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { ThemedText } from '@/components/ThemedText'

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 2 } }))

test('body text follows the system text size', async () => {
  await render(<ThemedText>ka</ThemedText>)
  expect(screen.getByText('ka')).toHaveStyle({ fontSize: 32, lineHeight: 44 })
})

test('maxScale limits the line height with the font size', async () => {
  await render(<ThemedText maxScale={1.5}>ka</ThemedText>)
  expect(screen.getByText('ka')).toHaveStyle({ fontSize: 24, lineHeight: 33 })
})
