import { execFileSync } from 'node:child_process';

import { fireEvent } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { getStyle, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { palettes } from '@/theme/palette';
import { radii } from '@/theme/tokens';

import { renderApp, screen, tap } from '../support/renderApp';
import { createSalon } from '../support/salon';

// NativeWind ignores `className` under Jest unless a test registers the compiled stylesheet.
const css = execFileSync(
  'npx',
  [
    'tailwindcss',
    '--no-autoprefixer',
    '--input',
    'src/theme/global.css',
    '--content',
    'src/components/**/*.{ts,tsx}',
  ],
  { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, NATIVEWIND_OS: Platform.OS } },
);

// Tailwind also generates classes for identifiers such as `filter`, so single words are skipped.
const classNames = [...css.matchAll(/^\.((?:\\.|[\w-])+)/gm)]
  .map(([, selector]) => selector.replaceAll('\\', ''))
  .filter((className) => className.includes('-'));

const findHostView = (element) => element.find((node) => node !== element && node.type === 'View');

beforeEach(() => {
  setupAllComponents();
  registerCSS(css);
});

test('the stylesheet contains the classes of the components', () => {
  expect(classNames).toEqual(expect.arrayContaining(['bg-card', 'max-w-[45%]']));
});

test('every class has a native equivalent', () => {
  expect(classNames.filter((name) => !getStyle(name) || getStyle(name).warnings)).toEqual([]);
});

test('no class sets a variable, animation or container, which would remount its component', () => {
  const remountingClassNames = classNames.filter((name) => {
    const { variables, animation, container } = getStyle(name);
    return variables || animation || container;
  });

  expect(remountingClassNames).toEqual([]);
});

test('a pushed screen fills the window with the theme background', async () => {
  await renderApp({ salon: createSalon().salon, url: '/about' });

  expect(findHostView(screen.UNSAFE_getByType(KeyboardAvoidingView))).toHaveStyle({
    flexGrow: 1,
    backgroundColor: palettes.light.screen,
  });
});

test('colour classes follow a change of theme', async () => {
  await renderApp({ salon: createSalon().salon, url: '/settings' });

  await tap('Dark', 'radio');

  expect(screen.getByLabelText('Theme')).toHaveStyle({ backgroundColor: palettes.dark.deep });
});

test('a pressed control is dimmed', async () => {
  await renderApp({ salon: createSalon().salon, url: '/about' });

  fireEvent(screen.getByRole('button', { name: 'Back' }), 'pressIn');

  const { opacity } = screen.getByRole('button', { name: 'Back' }).props.style;
  expect(opacity).toBeCloseTo(0.7);
});

test('an unselected segment is not flattened, so Android keeps its radius', async () => {
  await renderApp({ salon: createSalon().salon, url: '/settings' });

  expect(findHostView(screen.getByRole('radio', { name: 'Dark' })).props).toMatchObject({
    collapsable: false,
    style: { borderRadius: radii.button },
  });
});
