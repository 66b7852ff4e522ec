import { z } from '@hono/zod-openapi';

const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_DISPLAY_NAME_LENGTH)
  .refine((name) => !/\p{Cc}/u.test(name), 'Must not contain control characters');

const profileShape = { id: z.string(), email: z.string(), displayName: z.string() };
const profileSchema = z.object(profileShape).openapi('Profile');

export const userSchema = z
  .object({ ...profileShape, partnerId: z.string().nullable(), createdAt: z.iso.datetime() })
  .openapi('User');

const incomingInviteSchema = z
  .object({ id: z.string(), from: profileSchema, createdAt: z.iso.datetime() })
  .openapi('IncomingInvite');

const outgoingInviteSchema = z
  .object({ id: z.string(), toEmail: z.string(), createdAt: z.iso.datetime() })
  .openapi('OutgoingInvite');

export const partnerStateSchema = z
  .object({
    partner: z.union([profileSchema, z.null()]),
    incomingInvites: z.array(incomingInviteSchema),
    outgoingInvite: z.union([outgoingInviteSchema, z.null()]),
  })
  .openapi('PartnerState');

export type User = z.infer<typeof userSchema>;
export type PartnerState = z.infer<typeof partnerStateSchema>;
