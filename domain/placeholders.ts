export type TextValues = Record<string, string | number>;

/**
 * i18n-js's `interpolate` hook. Its own fills one placeholder after another, so a name such as "%{link}" would be
 * filled in turn. One pass keeps people's text as text.
 */
export const fillPlaceholders = (_i18n: unknown, text: string, values: Record<string, unknown>) =>
  text.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
