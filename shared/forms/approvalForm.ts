import { z } from 'zod';

/** A card terminal's approval code. The service judges the code itself, and says why it refuses one. */
export const approvalFormSchema = z.object({ code: z.string().trim().min(1) });
