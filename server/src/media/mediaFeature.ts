import staticFiles from '@fastify/static';
import { endpoints } from '@live-chat-crm/contract';
import { z } from 'zod';
import { notFound } from '../http/apiError';
import type { Feature, Services } from '../services';
import { receiveImage } from './images';
import { mediaPath } from './mediaStore';

/** Anything else is a download, so that a customer's file never runs as a page. */
const SHOWN_INLINE = /^(image\/(jpeg|png|webp|gif)|(audio|video)\/[a-z0-9.-]+)$/;

const linkSchema = z.object({
  type: z.string(),
  name: z.string().optional(),
  expires: z.coerce.number(),
  signature: z.string(),
});

function downloadHeaders(name = 'file'): Record<string, string> {
  const encoded = encodeURIComponent(name).replace(/['()*]/g, '_');
  return {
    'content-type': 'application/octet-stream',
    'content-disposition': `attachment; filename*=UTF-8''${encoded}`,
  };
}

export function mediaFeature({ media }: Services): Feature {
  return {
    routes(router) {
      router.handle(endpoints.uploadImage, async ({ caller, request }) => ({
        id: (await receiveImage(media, caller, request)).id,
      }));

      void router.http.register(async (scope) => {
        await scope.register(staticFiles, { root: media.root, serve: false, suppressWarning: true });
        scope.get<{ Params: { hash: string } }>('/media/:hash', (request, reply) => {
          const { hash } = request.params;
          const link = linkSchema.safeParse(request.query).data;
          if (!link || !media.isGoodLink({ hash, mime: link.type, name: link.name }, link.expires, link.signature))
            throw notFound('The file');
          return reply
            .headers(SHOWN_INLINE.test(link.type) ? { 'content-type': link.type } : downloadHeaders(link.name))
            .header(
              'content-security-policy',
              "default-src 'none'; media-src 'self'; style-src 'unsafe-inline'; sandbox allow-same-origin allow-downloads",
            )
            .header('cache-control', 'private, max-age=43200')
            .sendFile(mediaPath(hash), { cacheControl: false, contentType: false });
        });
      });
    },
  };
}
