import bcrypt from 'bcryptjs';

const COST = 10;

export default ({ text, hash }) => (hash ? bcrypt.compareSync(text, hash) : bcrypt.hashSync(text, COST));
