import type { FC, PropsWithChildren } from 'hono/jsx';
import { search } from 'ionicons/icons';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { Icon } from './Icon.tsx';

interface SearchFormProps {
  action: string;
  name: string;
  label: string;
  value?: string;
}

export const SearchForm: FC<PropsWithChildren<SearchFormProps>> = ({
  action,
  name,
  label,
  value,
  children,
}) => (
  <form class="search-form" role="search" aria-label={label} action={action}>
    <input
      class="input"
      type="search"
      name={name}
      value={value}
      placeholder={label}
      aria-label={label}
      maxlength={MAX_NAME_LENGTH}
      autocomplete="off"
    />
    <button aria-label="Search">
      <Icon source={search} />
    </button>
    {children}
  </form>
);
