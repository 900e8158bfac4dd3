export { openSqlite as connect } from './sqlite';
