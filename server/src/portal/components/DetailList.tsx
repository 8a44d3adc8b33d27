import type { Child, FC } from 'hono/jsx';

/** Lists `details` by label and omits those without a value. */
export const DetailList: FC<{ details: Record<string, Child> }> = ({
  details,
}) => (
  <dl class="detail-list">
    {Object.entries(details)
      .filter(([, value]) => Boolean(value))
      .map(([label, value]) => (
        <div>
          <dt class="muted small">{label}</dt>
          <dd class="user-text">{value}</dd>
        </div>
      ))}
  </dl>
);
