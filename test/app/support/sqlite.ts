import initSqlJs from 'sql.js';

export const { Database } = await initSqlJs();
