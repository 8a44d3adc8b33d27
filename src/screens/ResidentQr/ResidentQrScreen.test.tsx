import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { Refusal } from '../../../dev/server/routing';
import { fillField, pressButton } from '../../../test/interactions';
import {
  buildPropertySetup,
  openPropertySetup,
} from '../../../test/propertySetup';
import type { TestApp } from '../../../test/renderApp';
import {
  buildResidentContact,
  buildResidentSummary,
} from '../../../test/residentFactories';
import type { Schemas } from '../../types/api';

const { registrationUrl } = buildResidentSummary();

async function openResidentQr(
  overrides: Partial<Schemas['ResidentSummary']> = {},
): Promise<TestApp> {
  let summary = buildResidentSummary(overrides);
  let contacts = [buildResidentContact({ optedOut: true })];
  const app = await openPropertySetup(buildPropertySetup(), ({ server }) => {
    server.setRoute('get', '/properties/{id}/resident-summary', () => summary);
    server.setRoute('post', '/properties/{id}/qr-token', () => {
      summary = { ...summary, registrationUrl: `${registrationUrl}-rotated` };
      return summary;
    });
    server.setRoute('get', '/properties/{id}/resident-contacts', () => ({
      items: contacts,
      nextCursor: null,
    }));
    server.setRoute('delete', '/resident-contacts/{id}', ({ params }) => {
      contacts = contacts.filter(contact => contact.id !== params.id);
    });
    server.setRoute('get', '/properties/{id}/announcements', () => ({
      items: [],
      nextCursor: null,
    }));
  });
  await pressButton(/^Resident QR/);
  await screen.findByRole('img', { name: /^QR code/ });
  return app;
}

function getEncodedUrl(): string {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

describe('Resident QR', () => {
  it('shares the registration link', async () => {
    const { dependencies } = await openResidentQr();

    await pressButton('Share link');

    expect(dependencies.sharing.sharedTexts).toEqual([
      expect.stringContaining(registrationUrl),
    ]);
  });

  it('passes the poster to the share sheet', async () => {
    const { server, dependencies } = await openResidentQr();
    server.setRoute('get', '/properties/{id}/resident-poster', () => undefined);

    await pressButton('Print or share poster');

    await waitFor(() =>
      expect(dependencies.sharing.sharedFiles).toMatchObject([
        { name: 'resident-poster.pdf' },
      ]),
    );
  });

  it('rotates the code only after confirmation', async () => {
    await openResidentQr();
    await pressButton('Replace code');
    expect(getEncodedUrl()).toBe(registrationUrl);

    await pressButton('Yes, replace it');

    await waitFor(() =>
      expect(getEncodedUrl()).toBe(`${registrationUrl}-rotated`),
    );
  });

  it('removes a contact, saying that its opt-out stays', async () => {
    await openResidentQr();
    await pressButton(/^Contacts/);
    await pressButton('Remove (214) 555-0142');
    expect(await screen.findByText(/It stays opted out/)).toBeOnTheScreen();

    await pressButton('Remove');

    expect(
      await screen.findByText('No one has signed up yet'),
    ).toBeOnTheScreen();
  });

  it('offers no announcement when SMS is not configured', async () => {
    await openResidentQr({ isSmsConfigured: false });

    await pressButton(/^Announcements/);

    await screen.findByText('No announcements yet');
    expect(screen.getByText('SMS is not configured')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'New announcement' }),
    ).toBeNull();
  });

  it('retries an announcement with the same id after a lost response', async () => {
    const { server } = await openResidentQr();
    const bodies: Schemas['AnnouncementInput'][] = [];
    server.setRoute('post', '/properties/{id}/announcements', ({ body }) => {
      if (bodies.push(body) === 1) {
        throw new Refusal(503, 'service_unavailable', 'the response was lost');
      }
    });
    await pressButton(/^Announcements/);
    await pressButton('New announcement');
    await fillField('Message', 'We start late tonight.');

    for (let attempt = 0; attempt < 2; attempt++) {
      await pressButton('Review and send');
      await pressButton('Send announcement');
    }

    await screen.findByText('Announcement is on its way');
    const expectedBody = { id: bodies[0]?.id, text: 'We start late tonight.' };
    expect(bodies).toEqual([expectedBody, expectedBody]);
  });
});
