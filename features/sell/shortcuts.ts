/** Function keys, since a scanner never sends one and a text field never needs one. F5 and F11 are left to the browser. */
export const SHORTCUTS = { help: 'F1', search: 'F2', pump: 'F3', customer: 'F4', coupon: 'F6', pay: 'F8', lock: 'F10' } as const;
export type Shortcut = keyof typeof SHORTCUTS;
export const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as Shortcut[];
