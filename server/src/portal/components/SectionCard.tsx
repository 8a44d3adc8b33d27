import type { Child, FC, PropsWithChildren } from 'hono/jsx';

interface SectionCardProps {
  title: string;
  /** Shown opposite the title. */
  aside?: Child;
  viewAllUrl?: string;
}

export const SectionCard: FC<PropsWithChildren<SectionCardProps>> = ({
  title,
  aside,
  viewAllUrl,
  children,
}) => (
  <section class="card section-card">
    <div class="section-heading">
      <h2>{title}</h2>
      {aside}
      {viewAllUrl && (
        <a class="text-link" href={viewAllUrl}>
          View all<span class="visually-hidden">: {title}</span>
        </a>
      )}
    </div>
    {children}
  </section>
);
