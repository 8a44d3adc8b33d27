import type { Dependencies } from '../../dependencies.ts';
import * as queries from './queries.ts';
import type { Company } from './schemas.ts';

export async function getCompany(
  { database }: Dependencies,
  companyId: string,
): Promise<Company> {
  const { logoId, ...company } = await queries.selectCompany(
    database,
    companyId,
  );
  return { ...company, logoUrl: logoId && `/logos/${logoId}` };
}

/** Returns the company's logo as a PNG, or null when it has none. */
export async function readCompanyLogo(
  { database, mediaStore }: Dependencies,
  companyId: string,
): Promise<Buffer | null> {
  const { logoId } = await queries.selectCompany(database, companyId);
  return logoId ? mediaStore.get(`logos/${logoId}.png`) : null;
}
