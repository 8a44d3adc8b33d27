import { raw } from 'hono/html';
import type { Child, FC, PropsWithChildren } from 'hono/jsx';
import { DARK_BACKGROUND_COLOR } from '../../domain/branding.ts';
import {
  FONT_STYLESHEET_URL,
  getAssetUrl,
  getBrandStylesheetUrl,
} from '../http/assets.ts';
import type { Branding } from './Brand.tsx';

interface HtmlDocumentProps {
  title: string;
  company: Branding;
  lang?: string;
  head?: Child;
}

export const HtmlDocument: FC<PropsWithChildren<HtmlDocumentProps>> = ({
  title,
  company,
  lang = 'en',
  head,
  children,
}) => (
  <>
    {raw('<!doctype html>')}
    <html lang={lang}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content={DARK_BACKGROUND_COLOR} />
        <title>{`${title} · ${company.name}`}</title>
        <link rel="icon" href={company.logoUrl ?? getAssetUrl('favicon.svg')} />
        <link rel="stylesheet" href={FONT_STYLESHEET_URL} />
        <link rel="stylesheet" href={getAssetUrl('styles.css')} />
        <link rel="stylesheet" href={getBrandStylesheetUrl(company)} />
        {head}
      </head>
      <body>{children}</body>
    </html>
  </>
);
