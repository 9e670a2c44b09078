// Does what WidgetKit and Android's launcher do: selects the stored props and evaluates the serialized
// layout in the expo-widgets runtime, with no access to the app.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createContext, runInContext } from 'node:vm'
import { Platform } from 'react-native'
import { storedWidgets } from './nativeWidgetStore'

export type WidgetForm = 'small' | 'medium' | 'circular' | 'rectangular'
export type WidgetNode = { type: string; props: Record<string, any> }
export type RenderOptions = { now: Date; colorScheme?: 'light' | 'dark'; widgetRenderingMode?: string }

const PROJECT_ROOT = join(__dirname, '../..')
const IOS_FAMILIES = {
  small: 'systemSmall',
  medium: 'systemMedium',
  circular: 'accessoryCircular',
  rectangular: 'accessoryRectangular',
}

/** Builds the runtime with the script that the native builds run, and returns its source. */
export function buildWidgetRuntime(): string {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'nazori-widget-'))
  const outputPath = join(outputDirectory, 'runtime.js')
  try {
    execFileSync(
      process.execPath,
      [require.resolve('expo-widgets/scripts/build-bundle.mjs'), PROJECT_ROOT, Platform.OS, outputPath],
      {
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    )
    return readFileSync(outputPath, 'utf8')
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}

function getIosInput(form: WidgetForm, { now, widgetRenderingMode = 'fullColor' }: RenderOptions) {
  const { layout, initialProps, timeline } = storedWidgets.NazoriWidget
  const entry = timeline?.findLast(({ timestamp }) => timestamp <= now.getTime())
  return {
    layout,
    props: entry?.props ?? initialProps,
    environment: { widgetFamily: IOS_FAMILIES[form], widgetRenderingMode },
  }
}

function getAndroidInput(form: WidgetForm) {
  const { layout, initialProps, props } = storedWidgets[form === 'small' ? 'SmallWidget' : 'MediumWidget']
  return { layout, props: props ?? initialProps, environment: {} }
}

function flattenTree(node: WidgetNode): WidgetNode[] {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(flattenTree)]
}

/** Returns the native views of the widget in depth-first order. */
export function renderWidget(runtimeSource: string, form: WidgetForm, options: RenderOptions): WidgetNode[] {
  const { layout, props, environment } =
    Platform.OS === 'ios' ? getIosInput(form, options) : getAndroidInput(form)
  const context = createContext({})
  runInContext(
    `Date = class extends Date { constructor(time = ${options.now.getTime()}) { super(time) } }`,
    context,
  )
  runInContext(runtimeSource, context)
  runInContext(`__expoWidgetLayout = (${layout})`, context)
  return flattenTree(
    context.__expoWidgetRender(props, { ...environment, colorScheme: options.colorScheme ?? 'light' }),
  )
}
