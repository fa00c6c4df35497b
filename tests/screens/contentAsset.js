export default 'generated/content.db';
