export const loadTimeReader = async () => (await import('./namedTime')).timeNamedIn;
