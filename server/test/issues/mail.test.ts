import { describe, expect, it } from 'vitest';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import { reportIssue } from '../support/issues.ts';
import { createScenario } from '../support/scenarios.ts';
import { runQueuedJobs, startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function deliverNextMail() {
  await runQueuedJobs(server);
  return getSingleRow(server.mailer.sentMails.splice(0));
}

describe('the issue email', () => {
  it('names the issue, its unit and its time at the property', async () => {
    const scenario = await createScenario(server, {
      property: { timezone: 'America/Denver' },
    });
    await reportIssue(server, scenario, {
      category: 'leaking',
      unitId: scenario.property.getUnitId('201'),
    });

    const { text } = await deliverNextMail();

    expect(text).toContain(
      'Violation · Leaking bag\n\nAlder Creek · Building 2 · Unit 201',
    );
    expect(text).toContain('Reported: Jan 8, 7:30 PM MST');
  });

  it('links to the issue in the portal', async () => {
    const issueId = await reportIssue(server, await createScenario(server));

    expect((await deliverNextMail()).html).toContain(
      `href="${server.url}/portal/issues/${issueId}"`,
    );
  });

  it('embeds the photos instead of linking to them', async () => {
    await reportIssue(server, await createScenario(server));

    const { html, attachments = [] } = await deliverNextMail();

    expect(html).toContain(`src="cid:${getSingleRow(attachments).cid}"`);
    expect(html).not.toContain('signature=');
  });

  it('is sent without its photos while the media store is down', async () => {
    await reportIssue(server, await createScenario(server));
    server.mediaStore = {
      ...server.mediaStore,
      get: () => Promise.reject(new Error('injected failure')),
    };

    expect((await deliverNextMail()).attachments).toEqual([]);
  });

  it('keeps markup in a note as text', async () => {
    await reportIssue(server, await createScenario(server), {
      note: '<b>Heavy</b> & wet',
    });

    expect((await deliverNextMail()).html).toContain(
      '&lt;b&gt;Heavy&lt;/b&gt; &amp; wet',
    );
  });

  it("shares a thread with the property's other issues of that night", async () => {
    const scenario = await createScenario(server);
    await reportIssue(server, scenario);
    const { references } = await deliverNextMail();

    server.clock.advanceTime({ hours: 4 });
    await reportIssue(server, scenario, { type: 'debris' });

    expect(await deliverNextMail()).toMatchObject({
      subject: 'Alder Creek: issues on Fri, Jan 8',
      references,
    });
  });

  it('starts a new thread on the next night', async () => {
    const scenario = await createScenario(server);
    await reportIssue(server, scenario);
    const { references } = await deliverNextMail();

    server.clock.advanceTime({ days: 1 });
    await reportIssue(server, scenario);

    expect((await deliverNextMail()).references).not.toBe(references);
  });
});
