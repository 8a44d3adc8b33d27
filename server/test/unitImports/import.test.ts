import { describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { createScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/testServer.ts';
import { buildPreviewForm } from '../support/unitLists.ts';

const server = await startTestServer();

const RENT_ROLL = [
  'Maple Court,,',
  'Bldg-Unit,Resident,Rent',
  '1-101,Ana Ruiz,1537',
  '1-103,Cy Tran,1537',
  ',Bo Tran,1537',
  '3-301,Di Webb,1537',
  '3-301,Ed Webb,1537',
].join('\n');

async function createImporter() {
  const { admin, property } = await createScenario(server);
  const path = `/properties/${property.id}/unit-imports`;
  return {
    postPreview: (content: string | Buffer, fields?: Record<string, string>) =>
      admin.client.post(`${path}/preview`, buildPreviewForm(content, fields)),
    postImport: (buildings: unknown) => admin.client.post(path, { buildings }),
    getSetup: async () =>
      (await admin.client.get(`/setup/properties/${property.id}`)).body,
  };
}

describe('POST /properties/{id}/unit-imports/preview', () => {
  it('returns the buildings, the ignored rows and what is new', async () => {
    const { postPreview } = await createImporter();

    const { body } = await postPreview(RENT_ROLL);

    expect(body).toMatchObject({
      buildings: [
        { label: '1', unitNumbers: ['101', '103'] },
        { label: '3', unitNumbers: ['301'] },
      ],
      ignoredRows: [
        { rowNumber: 7, reason: 'duplicate' },
        { rowNumber: 5, reason: 'no_unit' },
        { rowNumber: 1, reason: 'heading' },
        { rowNumber: 2, reason: 'heading' },
      ],
      columnNames: ['Bldg-Unit', 'Resident', 'Rent'],
      buildingSource: 'separator',
      addedBuildingCount: 1,
      addedUnitCount: 2,
    });
  });

  it('applies the options in the form', async () => {
    const { postPreview } = await createImporter();

    const { body } = await postPreview(RENT_ROLL, { buildingSource: 'none' });

    expect(body.buildings).toEqual([
      { label: 'Main', unitNumbers: ['1-101', '1-103', '3-301'] },
    ]);
  });

  it('stores nothing', async () => {
    const { postPreview, getSetup } = await createImporter();

    await postPreview(RENT_ROLL);

    expect(await getSetup()).toMatchObject({ buildingCount: 2, unitCount: 3 });
  });

  it.each([
    ['an accepted file', RENT_ROLL],
    ['a refused file', `${RENT_ROLL}\n3-302,"Ana Ruiz,1537`],
  ])(
    'neither returns nor logs the names and rents of %s',
    async (_description, content) => {
      const logLines: string[] = [];
      server.logger = createLogger('trace', {
        write: line => logLines.push(line),
      });
      const { postPreview } = await createImporter();

      const { body } = await postPreview(content.replaceAll('1537', '$1537'));

      expect(logLines).not.toHaveLength(0);
      expect(JSON.stringify([body, logLines])).not.toMatch(
        /Ruiz|Tran|Webb|\$1537/,
      );
    },
  );

  it('refuses a file over 10 MB and names the limit', async () => {
    const { postPreview } = await createImporter();

    const response = await postPreview(Buffer.alloc(10 * 1024 * 1024 + 1, '1'));

    expect(response).toMatchObject({
      status: 413,
      body: { message: 'file exceeds the limit of 10 MB' },
    });
  });
});

describe('POST /properties/{id}/unit-imports', () => {
  const BUILDINGS = [
    { label: '1', unitNumbers: ['101', '103'] },
    { label: 'C', unitNumbers: ['301A'] },
  ];

  it('adds the buildings and units that the property lacks', async () => {
    const { postImport, getSetup } = await createImporter();

    const { body } = await postImport(BUILDINGS);

    expect(body).toEqual({ addedBuildingCount: 1, addedUnitCount: 2 });
    expect(await getSetup()).toMatchObject({ buildingCount: 3, unitCount: 5 });
  });

  it('adds nothing the second time, in any letter case', async () => {
    const { postImport } = await createImporter();
    await postImport(BUILDINGS);

    const { body } = await postImport([{ label: 'c', unitNumbers: ['301a'] }]);

    expect(body).toEqual({ addedBuildingCount: 0, addedUnitCount: 0 });
  });

  it('adds each unit once when identical requests arrive in parallel', async () => {
    const { postImport } = await createImporter();

    const responses = await Promise.all(
      [1, 2, 3].map(() => postImport(BUILDINGS)),
    );

    expect(responses.map(({ body }) => body.addedUnitCount).sort()).toEqual([
      0, 0, 2,
    ]);
  });

  it('stores nothing when the buildings total over 20,000 units', async () => {
    const { postImport, getSetup } = await createImporter();
    const unitNumbers = Array.from({ length: 10_001 }, (_, index) =>
      String(index),
    );

    const { body } = await postImport(
      ['A', 'B'].map(label => ({ label, unitNumbers })),
    );

    expect(body.code).toBe('unit_list_too_long');
    expect(await getSetup()).toMatchObject({ buildingCount: 2 });
  });
});
