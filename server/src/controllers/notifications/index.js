export { notify } from './notify.js';
export { demandMailServer, distinctAddresses, sendMail } from './sendMail.js';
export { compose } from './templates/wording.js';
