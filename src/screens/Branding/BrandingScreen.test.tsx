import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { Refusal } from '../../../dev/server/routing';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp, type TestApp } from '../../../test/renderApp';

async function openBranding(): Promise<TestApp> {
  const app = await renderApp({
    role: 'admin',
    setUp({ server, user }) {
      server.setRoute('put', '/company/branding', () => user.company);
      server.setRoute('post', '/company/logo', () => {
        const company = { ...user.company, logoUrl: '/logos/1' };
        server.addUser({ ...user, company });
        return company;
      });
    },
  });
  await pressControl('tab', 'Setup');
  await pressButton(/Branding/);
  return app;
}

function enterHexCode(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Hex code'), text);
}

function listSavedColors({ server }: TestApp): unknown[] {
  return server.requests
    .filter(({ path }) => path === '/company/branding')
    .map(({ body }) => body);
}

it('refuses to save a low-contrast color and shows its ratio', async () => {
  const app = await openBranding();

  enterHexCode('#111111');
  await pressButton('Save');

  expect(
    await screen.findByText(/Not saved.*too little contrast/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/Contrast is 1.01:1. It needs 4.5:1/),
  ).toBeOnTheScreen();
  expect(listSavedColors(app)).toEqual([]);
});

it('applies the lighter suggestion with one press', async () => {
  const app = await openBranding();
  enterHexCode('#111111');

  await pressButton(/Use lighter/);
  await pressButton('Save');

  await screen.findByText('Branding saved');
  expect(listSavedColors(app)).toMatchObject([{ primaryColor: '#7B7B7B' }]);
});

it('saves a pasted primary color and a preset accent color', async () => {
  const app = await openBranding();

  enterHexCode(' 22c55e ');
  await userEvent.press(screen.getByRole('radio', { name: /Accent/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Pink' }));
  await pressButton('Save');

  await screen.findByText('Branding saved');
  expect(listSavedColors(app)).toEqual([
    { primaryColor: '#22C55E', accentColor: '#F783C1' },
  ]);
});

it('refuses an incomplete hex code', async () => {
  await openBranding();

  enterHexCode('#22C');
  await pressButton('Save');

  expect(await screen.findByText(/^Enter a six-character/)).toBeOnTheScreen();
});

it('lets a screen reader move the hue slider', async () => {
  await openBranding();
  enterHexCode('#FF0000');

  fireEvent(screen.getByLabelText('Hue'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue(/^#FF4[CD]00$/);
});

it('shows a saved logo in the app', async () => {
  const { dependencies } = await openBranding();
  dependencies.filePicker.setNextSelection({
    name: 'logo.png',
    mimeType: 'image/png',
    content: 'png',
  });

  await pressButton(/Add your logo/);
  await pressButton('Save');

  await screen.findByText('Branding saved');
  const [logo] = await screen.findAllByTestId('company-logo', {
    includeHiddenElements: true,
  });
  expect(logo).toHaveProp('source', { uri: `${dependencies.apiUrl}/logos/1` });
});

it('refuses a logo above 2 MB before uploading it', async () => {
  const { dependencies } = await openBranding();
  dependencies.filePicker.setNextSelection({
    name: 'logo.png',
    mimeType: 'image/png',
    content: new Uint8Array(2 * 1024 * 1024 + 1),
  });

  await pressButton(/Add your logo/);

  expect(await screen.findByText(/over 2 MB/)).toBeOnTheScreen();
});

it('keeps the edits after a failed save', async () => {
  const { server } = await openBranding();
  server.setRoute('put', '/company/branding', () => {
    throw new Refusal(500, 'internal_error', 'injected failure');
  });

  enterHexCode('#22C55E');
  await pressButton('Save');

  expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#22C55E');
});
