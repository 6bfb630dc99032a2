import { workerData } from 'piscina';
import { connect } from './sqliteConnection.js';

const connection = connect(workerData.file, { readonly: true });

export default ({ sql, parameters }) => connection.run(sql, parameters);
