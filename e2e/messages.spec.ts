import { randomUUID } from 'node:crypto';

import { connectApi, expect, getServerTime, readData, test } from './support';
import { openThread, sendText } from './support/messages';

test("a message written offline appears in the manager's open thread", async ({
  openPhone,
}) => {
  const text = 'The light in the north stairwell is out.';
  const managerPhone = await openPhone('manager');
  await openThread(managerPhone, 'Alder Creek');
  const porterPhone = await openPhone('porter');
  await openThread(porterPhone, 'Alder Creek');
  await porterPhone.updateSettings({ isOnline: false });
  await sendText(porterPhone, text);
  await expect(porterPhone.page.getByText('Waiting to send')).toBeInViewport();

  await porterPhone.updateSettings({ isOnline: true });

  await expect(
    managerPhone.page.getByText(text, { exact: true }),
  ).toBeInViewport();
});

test('scrolling up loads earlier messages', async ({ openPhone }) => {
  const api = await connectApi('admin');
  const { items } = await readData(
    api.GET('/message-threads', {
      params: { query: { search: 'Juniper Flats' } },
    }),
  );
  const propertyId = items[0]?.property.id ?? '';
  const createdAt = new Date(await getServerTime()).toISOString();
  for (let number = 1; number <= 55; number++) {
    await api.POST('/messages', {
      body: {
        id: randomUUID(),
        propertyId,
        body: `Note ${number}`,
        photoKeys: [],
        createdAt,
      },
    });
  }
  const phone = await openPhone('admin');
  const { page } = phone;
  await openThread(phone, 'Juniper Flats');
  await page.getByText('Note 55', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ timeout: 20_000 });
});
