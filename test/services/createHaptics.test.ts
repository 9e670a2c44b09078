import { impactAsync, notificationAsync } from 'expo-haptics'
import { createHaptics } from '@/services/createHaptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}))

const logError = jest.fn()
const haptics = createHaptics({ logError })

test('playTap is a light impact', () => {
  haptics.playTap()
  expect(impactAsync).toHaveBeenCalledWith('light')
})

test('playSuccess is the success pattern', () => {
  haptics.playSuccess()
  expect(notificationAsync).toHaveBeenCalledWith('success')
})

test('a failure is logged', async () => {
  const error = new Error('No vibrator')
  jest.mocked(impactAsync).mockRejectedValueOnce(error)
  haptics.playTap()
  await new Promise(setImmediate)
  expect(logError).toHaveBeenCalledWith(expect.any(String), error)
})
