import { byId, changesTo, choice, flag, id, listOf } from '#domain/schemas/fields.js';
import { followUpSchema, INTERACTION_TYPES, interactionSchema } from '#domain/schemas/interactions.js';
import * as crm from '#server/controllers/crm/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';
import { INTERACTION } from './shapes.js';

const FOLLOW_UP = {
  ...fields('string', 'id clientId clientName interactionId reason note assigneeId assigneeName promiseStatus'),
  dueDate: 'date',
  done: 'boolean',
  version: 'integer',
};

const may = (action) => staff('crm', action);

export default [
  get('/clients/:id/interactions', may('view'), crm.listInteractions, {
    input: listOf({ type: choice(INTERACTION_TYPES) }).concat(byId),
    output: pageOf(INTERACTION),
  }),
  create('/clients/:id/interactions', may('create'), crm.logInteraction, {
    input: byId.concat(interactionSchema),
    output: INTERACTION,
  }),
  get('/interactions/:id', may('view'), crm.showInteraction, { input: byId, output: INTERACTION }),
  patch('/interactions/:id', may('edit'), crm.updateInteraction, {
    input: changesTo(interactionSchema),
    output: INTERACTION,
  }),
  remove('/interactions/:id', may('delete'), crm.deleteInteraction, { input: byId }),

  get('/follow-ups', may('view'), crm.listFollowUps, {
    input: listOf({ clientId: id(), assigneeId: id(), done: flag(), today: flag() }),
    output: pageOf(FOLLOW_UP),
    table: crm.FOLLOW_UP_TABLE,
  }),
  patch('/follow-ups/:id', may('view'), crm.updateFollowUp, { input: changesTo(followUpSchema), output: FOLLOW_UP }),
];
