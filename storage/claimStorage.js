/** On a phone the app is the only user of its files. See the web twin. */
export const claimStorage = (open) => open();
