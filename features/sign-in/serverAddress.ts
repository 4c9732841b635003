import { z } from 'zod';

const ADDRESS = /^https?:\/\/([a-z\d]([a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;
const PRIVATE_ENOUGH = /^(https:|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])([:/]|$))/i;

/** Android allows plain traffic for the whole app, for the bridge's sake, so this rule is what keeps passwords off it. */
export const serverAddressSchema = z
  .string()
  .trim()
  .min(1)
  .max(200)
  .transform(text => (text.includes('://') ? text : `https://${text}`).replace(/\/+$/, ''))
  .pipe(z.string().regex(ADDRESS, 'sign-in:invalid.address').regex(PRIVATE_ENOUGH, 'sign-in:invalid.https'));
