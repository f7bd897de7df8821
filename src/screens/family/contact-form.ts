import type { pickupContactFormSchema } from '@kinlatch/domain/contracts/family';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type ContactFormValues = z.input<typeof pickupContactFormSchema>;
export type ContactFormOutput = z.output<typeof pickupContactFormSchema>;
export type ContactForm = UseFormReturn<ContactFormValues, unknown, ContactFormOutput>;
