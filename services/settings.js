export const SCRIPTS = ['devanagari', 'iast'];
export const FONT_SCALE = { min: 80, max: 200, step: 10 };
export const DEFAULT_SETTINGS = { script: 'iast', fontScale: 100 };

const IS_VALID = {
  script: (value) => SCRIPTS.includes(value),
  fontScale: (value) =>
    value >= FONT_SCALE.min && value <= FONT_SCALE.max && value % FONT_SCALE.step === 0,
};

export function createSettings({ user }) {
  return {
    async read() {
      const rows = await user.all('SELECT name, value FROM setting');
      const saved = rows.map(({ name, value }) => [name, JSON.parse(value)]);
      return { ...DEFAULT_SETTINGS, ...Object.fromEntries(saved) };
    },

    async save(name, value) {
      if (!IS_VALID[name]?.(value)) throw new Error(`${value} is not a valid ${name}.`);
      await user.run('REPLACE INTO setting VALUES (?, ?)', [name, JSON.stringify(value)]);
    },
  };
}
