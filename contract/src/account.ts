import { z } from 'zod';
import { codeField, emailField } from './fields';

export const codeRequestSchema = z.object({ email: emailField });
export const verifyRequestSchema = z.object({
  email: emailField,
  code: codeField,
});
export const sessionSchema = z.object({ token: z.string() });

export const profileSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Orders with neither a result nor a cancellation. */
  ordersInProgress: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

export const cardSchema = z.object({
  id: z.string(),
  brand: z.string(),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int(),
  isDefault: z.boolean(),
});
export type Card = z.infer<typeof cardSchema>;

export const cardListSchema = z.object({ cards: z.array(cardSchema) });
export const billingSessionSchema = z.object({ url: z.string() });
