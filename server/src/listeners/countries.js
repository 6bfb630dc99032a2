import { saveCountryTaxes } from '../controllers/invoicing/index.js';

export default { 'workspace.taxesChosen': saveCountryTaxes };
