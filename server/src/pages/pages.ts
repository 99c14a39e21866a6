import { createHash } from 'node:crypto';
import helmet from '@fastify/helmet';
import { escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { PRODUCT_NAME } from '../product';
import { PRIVACY, TERMS } from './legal';

const STYLE = `
:root { color-scheme: light dark; --ground: #f4f6fa; --text: #121826; --quiet: #55607a }
@media (prefers-color-scheme: dark) { :root { --ground: #0b101c; --text: #f3f6fc; --quiet: #93a0b8 } }
body { max-width: 36rem; margin: 0 auto; padding: 48px 24px; background: var(--ground); color: var(--text); font: 17px/1.5 Inter, system-ui, sans-serif }
header, .quiet { color: var(--quiet) }
h1 { margin: 4px 0 16px; font-size: 32px; line-height: 1.2 }
h2 { margin: 32px 0 8px; font-size: 20px }
li { margin-bottom: 8px }
#open { display: block; margin: 32px 0; padding: 14px; border-radius: 14px; background: #ff8a3d; color: #0b101c; font-weight: 700; text-align: center; text-decoration: none }
`;

/** The token is in the fragment, which no request carries: a scanner that opens it uses nothing. */
const SCRIPT = `
const token = new URLSearchParams(location.hash.slice(1)).get('token');
if (token) document.getElementById('open').href += encodeURIComponent(token);
document.getElementById(token ? 'whole' : 'cut').hidden = false;
addEventListener('hashchange', () => location.reload());
`;

const signIn = (appLink: string): string => `
<div id="whole" hidden>
<p>One more tap, on the phone that has the app.</p>
<a id="open" href="${escape(appLink)}sign-in?token=">Open the app</a>
</div>
<p id="cut" hidden>This link is not complete.</p>
<p class="quiet">Reading this on another device? Type the code from the mail in the app.</p>
<script>${SCRIPT}</script>`;

const page = (title: string, body: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${PRODUCT_NAME}</title>
<style>${STYLE}</style>
<header>${PRODUCT_NAME}</header>
<main><h1>${title}</h1>${body}</main>
</html>`;

const allow = (source: string): string =>
  `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The pages that a browser opens. As a plugin of their own, their headers cost the API nothing. */
export async function pages(app: FastifyInstance, { appLink }: { appLink: string }): Promise<void> {
  const none = "'none'";
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: none,
        baseUri: none,
        frameAncestors: none,
        scriptSrc: allow(SCRIPT),
        styleSrc: allow(STYLE),
      },
    },
  });
  const all = {
    '/sign-in': page('Sign in', signIn(appLink)),
    '/terms': page('Terms of use', TERMS),
    '/privacy': page('Privacy', PRIVACY),
  };
  for (const [path, html] of Object.entries(all)) {
    app.get(path, (_request, reply) => reply.type('text/html; charset=utf-8').send(html));
  }
}
