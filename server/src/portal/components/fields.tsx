import type { FC, JSX, PropsWithChildren } from 'hono/jsx';
import { alertCircle, chevronDown } from 'ionicons/icons';
import { Icon } from './Icon.tsx';

interface FieldProps {
  /** Also the element id, so it must be unique on the page. */
  name: string;
  label: string;
  hint?: string;
  error?: string;
}

function getControlAttributes({
  name,
  hint,
  error,
}: Omit<FieldProps, 'label'>) {
  const descriptionIds = [
    error && `${name}-error`,
    hint && `${name}-hint`,
  ].filter(Boolean);
  return {
    id: name,
    name,
    'aria-invalid': error ? 'true' : undefined,
    'aria-describedby': descriptionIds.join(' ') || undefined,
  };
}

const FieldMessages: FC<Omit<FieldProps, 'label'>> = ({
  name,
  hint,
  error,
}) => (
  <>
    {error && (
      <p class="field-error" id={`${name}-error`} role="alert">
        <Icon source={alertCircle} />
        {error}
      </p>
    )}
    {hint && (
      <p class="muted small" id={`${name}-hint`}>
        {hint}
      </p>
    )}
  </>
);

const Field: FC<PropsWithChildren<FieldProps>> = ({
  label,
  children,
  ...field
}) => (
  <div class="field">
    <label class="field-label" for={field.name}>
      {label}
    </label>
    {children}
    <FieldMessages {...field} />
  </div>
);

/** A labelled `<input>`. Other props, such as `type` and `autocomplete`, become its attributes. */
export const TextField: FC<FieldProps & JSX.IntrinsicElements['input']> = ({
  name,
  label,
  hint,
  error,
  ...attributes
}) => (
  <Field name={name} label={label} hint={hint} error={error}>
    <input
      class="input"
      {...getControlAttributes({ name, hint, error })}
      {...attributes}
    />
  </Field>
);

export const TextAreaField: FC<
  FieldProps & { value?: string } & JSX.IntrinsicElements['textarea']
> = ({ name, label, hint, error, value, ...attributes }) => (
  <Field name={name} label={label} hint={hint} error={error}>
    <textarea
      class="input"
      rows={3}
      {...getControlAttributes({ name, hint, error })}
      {...attributes}
    >
      {value}
    </textarea>
  </Field>
);

interface SelectFieldProps extends FieldProps {
  value?: string;
  /** Option labels by value. */
  options: Record<string, string>;
}

export const SelectField: FC<SelectFieldProps> = ({
  value,
  options,
  ...field
}) => (
  <Field {...field}>
    <div class="select">
      <select class="input" {...getControlAttributes(field)}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option value={optionValue} selected={optionValue === value}>
            {optionLabel}
          </option>
        ))}
      </select>
      <Icon source={chevronDown} />
    </div>
  </Field>
);

/** Submits the value "on" when checked. */
export const CheckboxField: FC<
  FieldProps & { checked?: boolean; required?: boolean; autofocus?: boolean }
> = ({ label, checked, required, autofocus, ...field }) => (
  <div class="field">
    <label class="checkbox">
      <input
        type="checkbox"
        checked={checked}
        required={required}
        autofocus={autofocus}
        {...getControlAttributes(field)}
      />
      {label}
    </label>
    <FieldMessages {...field} />
  </div>
);
