import { Button } from './Button'
import { Sheet } from './Sheet'
import { ThemedText } from './ThemedText'

type ConfirmSheetProps = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  onConfirm(): void
  onCancel(): void
}

/** Asks before an action that loses something. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <ThemedText color="secondary" className="px-1 pb-2">
        {message}
      </ThemedText>
      <Button label={confirmLabel} tone="red" onPress={onConfirm} />
      <Button label={cancelLabel} tone="neutral" onPress={onCancel} />
    </Sheet>
  )
}
