import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { z } from 'zod';
import { HEX_COLOR_PATTERN } from '../../domain/branding.ts';
import type { Company } from '../../features/company/schemas.ts';
import { parseInput } from '../../http/validation.ts';

const ASSET_DIRECTORY = fileURLToPath(
  new URL('../../../assets/portal', import.meta.url),
);
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const FONT_CACHE_CONTROL = 'public, max-age=604800';
const FONT_PATH = '/assets/inter';

export const FONT_STYLESHEET_URL = `${FONT_PATH}/index.css`;

const require = createRequire(import.meta.url);

/** Concatenates `filePaths`. The version is a hash of the content. */
function loadAsset(contentType: string, filePaths: string[]) {
  const content = filePaths
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('\n');
  const version = createHash('sha256')
    .update(content)
    .digest('hex')
    .slice(0, 12);
  return { contentType: `${contentType}; charset=utf-8`, content, version };
}

/** Alphabetical order puts `base.css` and `controls.css` before the `portal*.css` overrides. */
function listStylesheetPaths(): string[] {
  const directory = path.join(ASSET_DIRECTORY, 'styles');
  return readdirSync(directory)
    .sort()
    .map(fileName => path.join(directory, fileName));
}

const assets = {
  // One file, because htmx would initialize without an extension that is still downloading.
  'portal.js': loadAsset('text/javascript', [
    require.resolve('htmx.org/dist/htmx.min.js'),
    require.resolve('htmx.org/dist/ext/hx-sse.min.js'),
    path.join(ASSET_DIRECTORY, 'portal.js'),
  ]),
  'styles.css': loadAsset('text/css', listStylesheetPaths()),
  'favicon.svg': loadAsset('image/svg+xml', [
    path.join(ASSET_DIRECTORY, 'favicon.svg'),
  ]),
};

export function getAssetUrl(name: keyof typeof assets): string {
  return `/assets/${name}?version=${assets[name].version}`;
}

/** The Content Security Policy forbids inline styles, so brand colors need a stylesheet. */
export function getBrandStylesheetUrl({
  primaryColor,
  accentColor,
}: Pick<Company, 'primaryColor' | 'accentColor'>): string {
  return `/assets/brand.css?${new URLSearchParams({ primaryColor, accentColor }).toString()}`;
}

const colorSchema = z.string().regex(HEX_COLOR_PATTERN);
const brandQuerySchema = z.object({
  primaryColor: colorSchema,
  accentColor: colorSchema,
});

export const assetRoutes = new Hono();

for (const [name, { contentType, content, version }] of Object.entries(
  assets,
)) {
  assetRoutes.get(`/assets/${name}`, context =>
    context.body(content, 200, {
      'Content-Type': contentType,
      // During a rolling deployment, a process can receive a request for another version.
      'Cache-Control':
        context.req.query('version') === version
          ? IMMUTABLE_CACHE_CONTROL
          : 'no-store',
    }),
  );
}

assetRoutes.get('/assets/brand.css', context => {
  const { primaryColor, accentColor } = parseInput(
    brandQuerySchema,
    context.req.query(),
  );
  return context.body(
    `:root { --primary: ${primaryColor}; --accent: ${accentColor}; }`,
    200,
    {
      'Content-Type': 'text/css; charset=utf-8',
      'Cache-Control': IMMUTABLE_CACHE_CONTROL,
    },
  );
});

assetRoutes.get(
  `${FONT_PATH}/*`,
  serveStatic({
    root: path.dirname(require.resolve('@fontsource-variable/inter')),
    rewriteRequestPath: requestPath => requestPath.slice(FONT_PATH.length),
    onFound: (_filePath, context) =>
      context.header('Cache-Control', FONT_CACHE_CONTROL),
  }),
);
