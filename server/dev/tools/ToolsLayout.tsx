import { raw } from 'hono/html';
import type { FC, PropsWithChildren } from 'hono/jsx';

const PAGES = [
  { title: 'Mail', path: '/mail' },
  { title: 'SMS', path: '/sms' },
];

export const ToolsLayout: FC<PropsWithChildren<{ title: string }>> = ({
  title,
  children,
}) => (
  <>
    {raw('<!doctype html>')}
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Nightround dev tools`}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/tools.css" />
      </head>
      <body>
        <header class="top-bar">
          <strong>Nightround dev tools</strong>
          <nav aria-label="Tools">
            {PAGES.map(page => (
              <a
                href={page.path}
                aria-current={page.title === title ? 'page' : undefined}
              >
                {page.title}
              </a>
            ))}
          </nav>
        </header>
        {children}
      </body>
    </html>
  </>
);
