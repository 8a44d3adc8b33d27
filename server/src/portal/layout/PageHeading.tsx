import type { FC } from 'hono/jsx';
import type { Property } from '../../features/properties/schemas.ts';
import { Phrases } from '../components/Phrases.tsx';
import { SearchForm } from '../components/SearchForm.tsx';
import { UNIT_LOOKUP_PATH } from '../paths.ts';

export interface PageHeadingProps {
  title: string;
  /** Defaults to the property's name. */
  subtitle?: string;
  property?: Property;
  /** The value of the unit lookup field. */
  unitNumber?: string;
}

export const PageHeading: FC<PageHeadingProps> = ({
  title,
  property,
  subtitle = property?.name,
  unitNumber,
}) => (
  <div id="page-heading" class="page-heading">
    <div>
      <h1>{title}</h1>
      {subtitle && (
        <p class="muted">
          <Phrases text={subtitle} />
        </p>
      )}
    </div>
    <SearchForm
      action={UNIT_LOOKUP_PATH}
      name="number"
      label="Look up a unit, such as 418"
      value={unitNumber}
    >
      {property && (
        <input type="hidden" name="propertyId" value={property.id} />
      )}
    </SearchForm>
  </div>
);
