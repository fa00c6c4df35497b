/** Whether a key is all sounds, with no sign or corrupt letter among them. */
export const isWord = (key) => /^[a-zA-Z]+$/.test(key);
