import { execFileSync } from 'node:child_process';
import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData, setupAllComponents } from 'react-native-css-interop/test';

// Under Jest, nativewind leaves classes unresolved. Importing this makes it resolve them as on a phone.
const css = execFileSync(process.execPath, ['node_modules/tailwindcss/lib/cli.js', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});
const compiled = cssToReactNativeRuntime(String(css), {
  inlineRem: 16,
  ignorePropertyWarningRegex: ['^(--tw|-webkit|-moz)-'],
});

beforeEach(() => {
  setupAllComponents();
  injectData(compiled);
});

const MEANT_FOR_BROWSERS = /^(web:|lucide)/;
const works = (name) => MEANT_FOR_BROWSERS.test(name) || (compiled.rules[name] && !compiled.rules[name].warnings);

function textFaultsIn({ type, props, children }) {
  return (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return textFaultsIn(child);
    if (type !== 'Text') return `"${child}" is outside any Text`;
    const { color, fontFamily } = StyleSheet.flatten(props.style) ?? {};
    return color && fontFamily ? [] : `"${child}" has no colour or typeface`;
  });
}

/** What is on screen and works only in a browser. */
export function browserOnlyFaults() {
  const names = screen.UNSAFE_root.findAll(({ props }) => typeof props.className === 'string').flatMap(({ props }) =>
    props.className.split(' ').filter(Boolean),
  );
  return [
    ...[...new Set(names)].filter((name) => !works(name)).map((name) => `A phone has no class ${name}`),
    ...textFaultsIn({ children: [screen.toJSON()].flat() }),
  ];
}
