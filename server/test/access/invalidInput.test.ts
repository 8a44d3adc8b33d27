import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createAccessFixture } from './support/fixture.ts';
import {
  generateInvalidField,
  listUnstorableFields,
} from './support/invalidValues.ts';
import {
  listFields,
  replaceField,
  type RequestField,
} from './support/routeRequest.ts';

const SEED = 20_270_108;
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 2);

const { tenant, routeCases, callRoute } = await createAccessFixture();

for (const { route, rule, allowedCaller } of routeCases) {
  const validRequest = rule.buildRequest(tenant);
  const fields = listFields(validRequest);
  if (fields.length === 0) {
    continue;
  }

  it(`${route} answers invalid input without a server error`, async () => {
    const examples = listUnstorableFields(fields).map(
      (field): [RequestField] => [field],
    );

    await fc.assert(
      fc.asyncProperty(generateInvalidField(fields), async field => {
        const { response } = await callRoute(
          allowedCaller.client,
          route,
          replaceField(validRequest, field),
        );

        expect(response.status).toBeLessThan(500);
      }),
      {
        seed: SEED,
        examples,
        numRuns: examples.length + RUNS_PER_FIELD * fields.length,
        endOnFailure: true,
      },
    );
  });
}
