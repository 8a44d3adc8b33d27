import type { FC } from 'hono/jsx';
import {
  businessOutline,
  checkmark,
  chevronExpand,
  gridOutline,
} from 'ionicons/icons';
import type { Property } from '../../features/properties/schemas.ts';
import type { Page } from '../../http/pagination.ts';
import { Icon } from '../components/Icon.tsx';
import { SearchForm } from '../components/SearchForm.tsx';
import { getPropertyPath, PROPERTY_LIST_PATH, type Section } from '../paths.ts';

interface PropertySwitcherProps {
  currentProperty?: Property;
  currentSection?: Section;
  properties: Page<Property>;
}

export const PropertySwitcher: FC<PropertySwitcherProps> = ({
  currentProperty,
  currentSection,
  properties,
}) => (
  <>
    <button
      type="button"
      class="property-switcher"
      popovertarget="property-menu"
    >
      <span>
        <span class="small">Property</span>{' '}
        <strong>{currentProperty?.name ?? 'All properties'}</strong>
      </span>
      <Icon source={chevronExpand} />
    </button>
    <nav
      id="property-menu"
      class="menu"
      popover="auto"
      aria-label="Switch property"
    >
      {properties.nextCursor && (
        <SearchForm
          action={PROPERTY_LIST_PATH}
          name="search"
          label="Find a property"
        />
      )}
      {properties.items.map(({ id, name }) => (
        <a
          href={getPropertyPath(id, currentSection)}
          aria-current={id === currentProperty?.id ? 'true' : undefined}
        >
          <Icon
            source={id === currentProperty?.id ? checkmark : businessOutline}
          />
          {name}
        </a>
      ))}
      <hr />
      <a href={PROPERTY_LIST_PATH}>
        <Icon source={gridOutline} />
        All properties
      </a>
    </nav>
  </>
);
