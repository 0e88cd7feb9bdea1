import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import { boundedText, emailField, idField, languageField, pageOf, pageQuery, requiredText, timeField } from './fields';
import { LIMITS } from './limits';

export const roleSchema = z.enum(['agent', 'admin']);
export type Role = z.infer<typeof roleSchema>;

const availabilitySchema = z.enum(['online', 'away']);
export type Availability = z.infer<typeof availabilitySchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  role: roleSchema,
  workspaceId: z.string(),
  translateLang: z.string(),
  pushEnabled: z.boolean(),
  availability: availabilitySchema,
  pushTokens: z.array(z.string()).describe('Empty for anyone but the caller'),
});
export type User = z.infer<typeof userSchema>;

export const workspaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: timeField,
  agentsSeeAll: z.boolean(),
  businessDescription: z.string().describe('What AI drafts may say about the business'),
  flowsSuspended: z.boolean().describe('True after a restore, until an admin lets flows run again'),
});
export type Workspace = z.infer<typeof workspaceSchema>;

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const displayName = requiredText('Name', LIMITS.name);
const workspaceName = requiredText('Workspace name', LIMITS.name);
const code = requiredText('Code', 500);
const password = z
  .string('Password is required')
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);
const givenPassword = password.min(1, 'Password is required');
const newPassword = password.min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`);
const newAccount = { code, displayName, password: newPassword, translateLang: languageField.optional() };

export const loginBody = z.object({
  email: requiredText('Email', LIMITS.email).toLowerCase(),
  password: givenPassword,
});
export const setupBody = z.object({ ...newAccount, workspaceName, email: emailField });
export const acceptInviteBody = z.object(newAccount);
export const inviteBody = z.object({ email: emailField, role: roleSchema.default('agent') });
export const resetPasswordBody = z.object({ code, password: newPassword });
export const changePasswordBody = z.object({ currentPassword: givenPassword, password: newPassword });

export const profileBody = z
  .object({
    displayName,
    translateLang: languageField,
    pushEnabled: z.boolean(),
    availability: availabilitySchema,
    avatarId: idField.nullable().describe('An id from POST /attachments, or null to remove the picture'),
  })
  .partial();

export const workspaceBody = z
  .object({
    name: workspaceName,
    agentsSeeAll: z.boolean(),
    businessDescription: boundedText('The description', 600),
    flowsSuspended: z.boolean(),
  })
  .partial();

/** `url` is `/app/invite?code=…` or `/app/reset?code=…`; a set-up link is `/app/setup?code=…`. */
const oneTimeLinkSchema = z.object({ code: z.string(), url: z.string(), expiresAt: timeField });
export type OneTimeLink = z.infer<typeof oneTimeLinkSchema>;

export const teamEndpoints = defineEndpoints({
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answer once the server is ready',
    reply: z.object({
      product: z.literal('live-chat-crm'),
      awaitsSetup: z.literal(true).optional().describe('Present until the first workspace is created'),
    }),
  },
  setup: {
    method: 'POST',
    path: '/setup',
    access: 'public',
    summary: 'Create a workspace and its admin',
    body: setupBody,
    reply: signedInSchema,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in',
    body: loginBody,
    reply: signedInSchema,
  },
  logout: { method: 'POST', path: '/auth/logout', access: 'member', summary: 'End this token and its sockets' },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Set a password with a reset link',
    body: resetPasswordBody,
    reply: signedInSchema,
  },
  getMe: { method: 'GET', path: '/me', access: 'member', summary: 'Read your profile', reply: userSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'member',
    summary: 'Change your profile',
    body: profileBody,
    reply: userSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    access: 'member',
    summary: 'Change your password and end your other tokens',
    body: changePasswordBody,
  },
  registerPushToken: {
    method: 'POST',
    path: '/me/push-tokens',
    access: 'member',
    summary: "Store this device's push token, until it signs out",
    body: z.object({ token: requiredText('Token', 200) }),
    reply: userSchema,
  },
  getWorkspace: {
    method: 'GET',
    path: '/workspace',
    access: 'member',
    summary: 'Read the workspace',
    reply: workspaceSchema,
  },
  updateWorkspace: {
    method: 'PATCH',
    path: '/workspace',
    access: 'admin',
    summary: 'Change the workspace',
    body: workspaceBody,
    reply: workspaceSchema,
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    access: 'admin',
    summary: 'Make a one-time invite link',
    body: inviteBody,
    reply: oneTimeLinkSchema,
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/accept',
    access: 'public',
    summary: 'Join a workspace',
    body: acceptInviteBody,
    reply: signedInSchema,
  },
  listUsers: {
    method: 'GET',
    path: '/users',
    access: 'member',
    summary: 'List the team',
    query: pageQuery,
    reply: pageOf(userSchema),
  },
  changeRole: {
    method: 'PATCH',
    path: '/users/:id',
    access: 'admin',
    summary: "Change a member's role",
    body: z.object({ role: roleSchema }),
    reply: userSchema,
  },
  removeUser: { method: 'DELETE', path: '/users/:id', access: 'admin', summary: 'End a membership' },
  createResetLink: {
    method: 'POST',
    path: '/users/:id/reset-link',
    access: 'admin',
    summary: 'Make a one-time password-reset link',
    reply: oneTimeLinkSchema,
  },
});
