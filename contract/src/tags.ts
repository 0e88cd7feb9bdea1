import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import { pageOf, pageQuery, requiredText, withoutInvisibles } from './fields';
import { LIMITS } from './limits';

export const TAG_COLORS = ['#2563eb', '#f59e0b', '#10b981', '#ef4444', '#8b5cf6', '#ec4899', '#64748b'] as const;

export const tagSchema = z.object({ id: z.string(), workspaceId: z.string(), name: z.string(), color: z.string() });
export type Tag = z.infer<typeof tagSchema>;

const countedTagSchema = tagSchema.extend({ contactCount: z.number() });
export type CountedTag = z.infer<typeof countedTagSchema>;

/** Two names with one key are the same tag. */
export function tagKey(name: string): string {
  return withoutInvisibles(name).normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export const tagBody = z.object({
  name: requiredText('Tag name', LIMITS.tagName),
  color: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^#([0-9a-f]{3}){1,2}$/, 'Use a colour such as #2563eb')
    .optional(),
});

export const tagEndpoints = defineEndpoints({
  listTags: {
    method: 'GET',
    path: '/tags',
    access: 'member',
    summary: 'List tags',
    query: pageQuery,
    reply: pageOf(countedTagSchema),
  },
  createTag: {
    method: 'POST',
    path: '/tags',
    access: 'member',
    summary: 'Create a tag',
    body: tagBody,
    reply: tagSchema,
  },
  updateTag: {
    method: 'PATCH',
    path: '/tags/:id',
    access: 'member',
    summary: 'Rename or recolour a tag',
    body: tagBody.partial(),
    reply: tagSchema,
  },
  deleteTag: {
    method: 'DELETE',
    path: '/tags/:id',
    access: 'member',
    summary: 'Delete a tag from the workspace and all its contacts',
  },
});
