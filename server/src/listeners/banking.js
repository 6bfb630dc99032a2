import { releaseLinesOf } from '#server/controllers/banking/index.js';

export default { 'cash.leftAccount': releaseLinesOf };
