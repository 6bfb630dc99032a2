import { beforeEach, expect, it } from '@jest/globals';
import { colorScheme } from 'nativewind';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform, processColor, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { FONTS, PALETTES } from '@/config/theme';
import { act, keepSignedIn, launchApp, screen, startStandIn } from './app';

// A phone has no CSS: NativeWind turns the classes into styles. The other tests leave that step out.
const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'], {
  cwd: path.resolve(__dirname, '..'),
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

const styleOf = (element) => StyleSheet.flatten(element.props.style);

it('draws Home in the theme’s font, sizes and colours, light and dark', async () => {
  startStandIn();
  keepSignedIn();
  await launchApp();
  for (const [scheme, palette] of Object.entries(PALETTES)) {
    act(() => colorScheme.set(scheme));
    const figure = styleOf(screen.getByText('$22.00'));
    const button = styleOf(screen.getByRole('button', { name: 'New invoice' }));
    expect(figure).toMatchObject({ fontFamily: FONTS.bold, fontSize: 30, fontVariant: ['tabular-nums'] });
    expect(button).toMatchObject({ minHeight: 52, flexDirection: 'row' });
    expect([figure.color, button.backgroundColor].map(processColor)).toEqual(
      [palette.title, palette.accent].map(processColor),
    );
  }
});
