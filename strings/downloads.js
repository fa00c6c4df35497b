export default { en: {}, ru: {} };
