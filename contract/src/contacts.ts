import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import { errorReplySchema } from './errors';
import {
  boundedText,
  emailField,
  idField,
  newRecordId,
  pageOf,
  pageQuery,
  requiredText,
  searchField,
  timeField,
} from './fields';
import { LIMITS } from './limits';
import { readPhone } from './phone';

export const CONTACT_LIMITS = {
  company: 200,
  notes: 10_000,
  customFields: 100,
  fieldName: 60,
  fieldValue: 2000,
} as const;
export const CONTACT_CHANGED_NOTICE = 'Contact was updated by a teammate';

export const contactSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  company: z.string().nullable(),
  notes: z.string().nullable(),
  customFields: z.record(z.string(), z.string()),
  tagIds: z.array(z.string()),
  createdAt: timeField,
  updatedAt: timeField,
  mergedIntoId: z.string().nullable(),
  revision: z.number().describe('The event that last changed it or its tags: of two copies, the higher is newer'),
});
export type Contact = z.infer<typeof contactSchema>;

/** A blank input clears the field. */
function clearable(field: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((typed) => (typed?.trim() ? typed : null))
    .pipe(field.nullable());
}

const phoneField = z
  .string()
  .max(100, 'Enter a valid phone number')
  .transform((typed, context) => {
    const reading = readPhone(typed);
    if ('e164' in reading) return reading.e164;
    context.addIssue(reading.problem);
    return z.NEVER;
  });

export const customFieldName = requiredText('Field name', CONTACT_LIMITS.fieldName);
export const customFieldValue = boundedText('A value', CONTACT_LIMITS.fieldValue);

export const contactFieldsSchema = z.object({
  name: requiredText('Name', LIMITS.name),
  email: clearable(emailField),
  phone: clearable(phoneField),
  company: clearable(boundedText('Company', CONTACT_LIMITS.company)),
  notes: clearable(boundedText('Notes', CONTACT_LIMITS.notes)),
  customFields: z
    .record(customFieldName, customFieldValue, {
      error: (issue) => (issue.code === 'invalid_key' ? issue.issues[0]?.message : undefined),
    })
    .refine(
      (fields) => Object.keys(fields).length <= CONTACT_LIMITS.customFields,
      `A contact can have at most ${CONTACT_LIMITS.customFields} custom fields`,
    )
    .describe('Replaces all custom fields'),
});
export type ContactFields = z.output<typeof contactFieldsSchema>;

export const newContactBody = contactFieldsSchema
  .partial()
  .extend({ name: contactFieldsSchema.shape.name, id: newRecordId });
const contactChangesBody = contactFieldsSchema.partial().extend({ updatedAt: z.iso.datetime({ offset: true }) });
export const contactConflictSchema = errorReplySchema.extend({ contact: contactSchema });

const mergePreviewSchema = z.object({
  contact: contactSchema.describe('As it would be after the merge'),
  conversationCount: z.number(),
  subscriptionCount: z.number(),
});
export type MergePreview = z.infer<typeof mergePreviewSchema>;

const mergeSource = z.object({ sourceId: idField.describe('The contact to take in') });

export const contactEndpoints = defineEndpoints({
  listContacts: {
    method: 'GET',
    path: '/contacts',
    access: 'member',
    summary: 'List contacts by name',
    query: pageQuery.extend({ q: searchField.optional(), tagId: idField.optional() }),
    reply: pageOf(contactSchema),
  },
  createContact: {
    method: 'POST',
    path: '/contacts',
    access: 'member',
    summary: 'Create a contact',
    body: newContactBody,
    reply: contactSchema,
  },
  listFieldNames: {
    method: 'GET',
    path: '/contacts/field-names',
    access: 'member',
    summary: 'List the custom field names in use',
    reply: pageOf(z.string()),
  },
  getContact: {
    method: 'GET',
    path: '/contacts/:id',
    access: 'member',
    summary: 'Read a contact',
    reply: contactSchema,
  },
  updateContact: {
    method: 'PATCH',
    path: '/contacts/:id',
    access: 'member',
    summary: 'Change a contact; a stale `updatedAt` gets 409 and the fresh contact',
    body: contactChangesBody,
    reply: contactSchema,
  },
  tagContact: {
    method: 'POST',
    path: '/contacts/:id/tags',
    access: 'member',
    summary: 'Add a tag',
    body: z.object({ tagId: idField }),
    reply: contactSchema,
  },
  untagContact: {
    method: 'DELETE',
    path: '/contacts/:id/tags/:tagId',
    access: 'member',
    summary: 'Remove a tag',
    reply: contactSchema,
  },
  previewMerge: {
    method: 'GET',
    path: '/contacts/:id/merge',
    access: 'admin',
    summary: 'Show what a merge would give',
    query: mergeSource,
    reply: mergePreviewSchema,
  },
  mergeContacts: {
    method: 'POST',
    path: '/contacts/:id/merge',
    access: 'admin',
    summary: 'Merge another contact into this one',
    body: mergeSource,
    reply: contactSchema,
  },
});
