// Runs a TypeScript benchmark under `node --jitless`, whose interpreter is about as fast as Hermes.
// The script is bundled first because tsx's loader needs WebAssembly, which --jitless disables.
// Usage: tsx scripts/runJitless.ts <script> [arguments]
import { spawnSync } from 'node:child_process'
import path from 'node:path'
import { buildSync } from 'esbuild'

const [scriptPath, ...scriptArguments] = process.argv.slice(2)
const outfile = path.join('.expo', 'benchmarks', `${path.parse(scriptPath).name}.cjs`)
buildSync({ entryPoints: [scriptPath], outfile, bundle: true, platform: 'node' })

const nodeArguments = ['--jitless', outfile, ...scriptArguments]
process.exitCode = spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' }).status ?? 1
