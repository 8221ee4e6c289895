import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import { transformFileSync } from '@babel/core';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PACKAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/expo-widgets');

/**
 * Bundles the JavaScript runtime of the widget extension as the Xcode build does, but into a
 * temporary directory, and returns its source.
 */
export function buildWidgetRuntime() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  try {
    execFileSync(
      process.execPath,
      [
        path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli'),
        'export:embed',
        '--platform=ios',
        '--dev=false',
        '--skip-server',
        '--max-workers=1',
        `--entry-file=${path.join(PACKAGE_DIRECTORY, 'bundle/index.ts')}`,
        `--bundle-output=${bundlePath}`,
      ],
      {
        cwd: PROJECT_DIRECTORY,
        stdio: 'pipe',
        env: {
          ...process.env,
          NODE_ENV: 'production',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_OVERRIDE_METRO_CONFIG: path.join(PACKAGE_DIRECTORY, 'metro.config.js'),
        },
      },
    );
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns the string that a release build makes of the layout in src/widgets/ios/`name`.js. */
function compileLayout(name) {
  const { code } = transformFileSync(path.join(PROJECT_DIRECTORY, `src/widgets/ios/${name}.js`), {
    cwd: PROJECT_DIRECTORY,
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const exports = {};
  vm.runInNewContext(code, { exports, require: () => ({}) });
  return exports.default;
}

/** Returns `render(props, environment)`, which evaluates a layout as the extension does. */
export function loadLayout(runtimeSource, name) {
  const context = vm.createContext({});
  vm.runInContext(runtimeSource, context);
  context.__expoWidgetLayout = vm.runInContext(`(${compileLayout(name)})`, context);
  return context.__expoWidgetRender;
}

/** Lists the views that Swift draws. Like Swift, it skips the arrays nested in `children`. */
export function listViews(view) {
  const children = [view.props.children].flat().filter((child) => child?.type);
  return [view, ...children.flatMap(listViews)];
}

export function listTexts(view) {
  return listViews(view).flatMap(({ type, props }) => (type === 'TextView' ? [props.text] : []));
}

export function listModifiers(view, type) {
  return listViews(view)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter((modifier) => modifier.$type === type);
}
