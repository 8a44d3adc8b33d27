import type { FC } from 'hono/jsx';

interface LinkTabsProps {
  label: string;
  tabs: { label: string; url: string; isCurrent: boolean }[];
}

export const LinkTabs: FC<LinkTabsProps> = ({ label, tabs }) => (
  <nav class="link-tabs" aria-label={label}>
    {tabs.map(tab => (
      <a href={tab.url} aria-current={tab.isCurrent ? 'true' : undefined}>
        {tab.label}
      </a>
    ))}
  </nav>
);
