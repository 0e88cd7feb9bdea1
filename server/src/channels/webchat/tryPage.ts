import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../../http/apiError';
import type { Services } from '../../services';
import type { Transport } from '../transport';
import type { WebchatSettings } from './webchatTransport';
import { widgetSnippet } from './widgetScript';

const STYLE = `
:root { color-scheme: light dark; --page: #f8fafc; --wash: #dbeafe; --card: #fff; --border: #d8e6fb; --text: #0f172a; --second: #475569; --blue: #1d4ed8 }
@media (prefers-color-scheme: dark) { :root { --page: #0f172a; --wash: #0b1f4a; --card: #1e293b; --border: #334155; --text: #f1f5f9; --second: #cbd5e1; --blue: #7db4fb } }
* { box-sizing: border-box; margin: 0 }
body { min-height: 100dvh; display: grid; align-content: center; background: linear-gradient(150deg, var(--page) 35%, var(--wash)); color: var(--text); font: 16px/1.5 system-ui, sans-serif }
main { width: min(100%, 560px); margin-inline: max(0px, 50vw - 500px); padding: 40px 24px 104px }
h1 { margin: 4px 0 12px; font-size: clamp(28px, 5vw, 42px); font-weight: 800; line-height: 1.12; letter-spacing: -.02em }
p { color: var(--second); text-wrap: pretty }
.label { color: var(--blue); font-size: 14px; font-weight: 700 }
ol { display: grid; gap: 10px; margin-top: 24px; padding: 0; counter-reset: step }
li { display: grid; grid-template-columns: 32px 1fr; gap: 0 14px; padding: 16px; border: 1px solid var(--border); border-radius: 18px; background: var(--card) }
li::before { content: counter(step); counter-increment: step; grid-row: span 2; height: 32px; border-radius: 50%; background: #2563eb; color: #fff; font-weight: 700; line-height: 32px; text-align: center }
h2 { font-size: 16px }
li p { font-size: 15px }
q { color: var(--text); user-select: all }
a { color: var(--blue); font-weight: 600 }
`;
const STYLE_HASH = createHash('sha256').update(STYLE).digest('base64');

function renderPage(channelId: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Try your webchat</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  <p class="label">A sample page</p>
  <h1>Be your own first customer</h1>
  <p>The blue button in the corner is what your visitors will see.</p>
  <ol>
    <li><h2>Write a message</h2><p>Try one in Spanish: <q lang="es">Hola, ¿hacen envíos a Madrid?</q></p>
    <li><h2>Answer it</h2><p>It is in <a href="/app/" target="_blank">your inbox</a> at once. Translate it and reply, and the answer appears here.</p>
    <li><h2>Put it on your website</h2><p>Copy one line of HTML from Settings → Channels.</p>
  </ol>
</main>
${widgetSnippet('', channelId)}
</html>`;
}

/** The page shares its origin with the web build, so only our own script may run in it. */
function pagePolicy(publicUrl: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'sha256-${STYLE_HASH}'`,
    `img-src 'self' ${publicUrl} blob: data:`,
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function serveTryPage(http: FastifyInstance, services: Services, transport: Transport<WebchatSettings>): void {
  http.get<{ Params: { channelId: string } }>('/webchat/:channelId/try', async ({ params }, reply) => {
    const link = await services.channels.findLink(transport, params.channelId);
    if (!link) throw notFound('The chat');
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', pagePolicy(services.publicUrl()))
      .send(renderPage(link.id));
  });
}
