import type { Child, FC, PropsWithChildren } from 'hono/jsx';
import { Brand, DEFAULT_BRANDING, type Branding } from './Brand.tsx';
import { HtmlDocument } from './HtmlDocument.tsx';

interface PublicPageProps {
  title: string;
  description?: string;
  company?: Branding;
  lang?: string;
  /** Shown below the card, for example a language link. */
  footer?: Child;
}

/** The layout of a page that needs no sign-in: a branded header above one card. */
export const PublicPage: FC<PropsWithChildren<PublicPageProps>> = ({
  title,
  description,
  company = DEFAULT_BRANDING,
  lang,
  footer,
  children,
}) => (
  <HtmlDocument title={title} company={company} lang={lang}>
    <header class="public-header">
      <Brand company={company} />
    </header>
    <main class="public-main stack">
      <div class="card stack">
        <div>
          <h1>{title}</h1>
          {description && <p class="muted">{description}</p>}
        </div>
        {children}
      </div>
      {footer}
    </main>
  </HtmlDocument>
);
