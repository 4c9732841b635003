import { emailSchema } from '@pumpside/domain/fields';
import { contactSchema, phoneSchema } from '@pumpside/domain/loyalty/contact';
import type { z } from 'zod';
import { blankOr } from '@/shared/forms/typed';

export const contactFormSchema = contactSchema.extend({ email: blankOr(emailSchema), phone: blankOr(phoneSchema) });
export type ContactForm = z.input<typeof contactFormSchema>;

export const BLANK_CONTACT: ContactForm = { name: '', email: '', phone: '' };
