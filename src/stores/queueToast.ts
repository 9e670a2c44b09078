import type { Toast } from './learnerState'

/** Appends a message toast unless one of its kind is already queued. */
export function queueToast(toasts: Toast[], toast: Exclude<Toast, { kind: 'achievement' }>): Toast[] {
  return toasts.some(({ kind }) => kind === toast.kind) ? toasts : [...toasts, toast]
}
