import { todayIn } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { translator } from '../config/translate.js';
import { fixCurrencyOnceUsed } from '../db/fixCurrency.js';
import { ScopedDb } from '../db/scope.js';
import { demand } from './access.js';
import { actorOf, NOBODY } from './actors.js';
import { writeAudit } from './audit.js';
import { listenersOf, tellOfEvents } from './events.js';
import { marksOf } from './marks.js';

// What a controller works with: who is calling, their workspace's data, and the effects that it may ask for.
export class Context {
  #call;
  #today;
  #audits = [];
  #published = [];
  #afterCommit = [];
  #touched;

  constructor(call, db) {
    const { services, declaration, caller, request, now, warnings } = call;
    this.#call = call;
    this.config = services.config;
    this.providers = services.providers;
    this.log = services.log;
    this.request = request;
    this.now = now;
    this.warnings = warnings;
    this.actor = caller.actor ?? NOBODY;
    this.user = caller.user ?? null;
    this.role = caller.role ?? null;
    this.workspace = caller.workspace ?? null;
    this.sessionId = caller.sessionId;
    this.needsTwoStep = caller.needsTwoStep;
    this.visit = caller.visit;
    this.area = declaration.access.area;
    this.language = this.user?.language ?? request.language ?? this.workspace?.defaultLanguage ?? 'en';
    this.db = this.workspace && new ScopedDb(db, this.workspace.id, now);
    if (declaration.unscoped) this.unscoped = db;
  }

  get t() {
    return translator(this.language);
  }

  get today() {
    return (this.#today ??= todayIn(this.workspace.timeZone, this.now));
  }

  money(amount, currency = this.workspace.currency) {
    return formatMoney(amount, currency, this.language);
  }

  can(area, action = 'view') {
    return this.actor.may(area, action, this.workspace);
  }

  // Checks the area that this record belongs to, and files the call's audit entries under it.
  demand(area, action = this.#call.declaration.access.action) {
    demand(this, [[area, action]]);
    this.area = area;
  }

  // For the few unscoped calls that end up inside a workspace, such as joining one.
  enter(workspace) {
    this.workspace = workspace;
    this.db = new ScopedDb(this.unscoped, workspace.id, this.now);
  }

  // Whoever founds or joins a workspace is on record there as its member.
  becomes(user) {
    this.user = user;
    this.actor = actorOf({ user });
  }

  // The same call as another of the account's memberships: { user, workspace }. Call it outside a transaction.
  actingAs(membership) {
    const caller = { ...membership, actor: actorOf(membership), sessionId: this.sessionId };
    return new Context({ ...this.#call, caller }, this.#call.tables.db);
  }

  warn(key, params) {
    this.warnings.push({ code: key.split(/[:.]/).at(-1), message: this.t(key, params) });
  }

  // audit('edit', 'client', after, { before; module, label, changes }). See audit.js for what is stored.
  audit(action, recordType, record, details) {
    this.#audits.push({ action, recordType, record, module: this.area, ...details });
  }

  // Says what happened. Its listeners run now, in this transaction, and may still refuse it.
  async publish(name, record, details) {
    const listeners = listenersOf(this.#call.services.listeners, name);
    if (!this.inTransaction) throw new Error(`"${name}" must be published in the transaction of its change`);
    this.#published.push({ name, record });
    for (const listener of listeners) await listener(this, record, details);
  }

  afterCommit(effect) {
    if (this.inTransaction) this.#afterCommit.push(effect);
    else effect();
  }

  // Rooms are "user:ID", "session:ID", "client:ID" and "staff:WORKSPACE_ID".
  emit(rooms, event, payload) {
    this.afterCommit(() => this.#call.services.sockets.emit(rooms, event, payload));
  }

  // Has the apps in these rooms read again what this transaction touches. Staff are told without asking.
  announceChange(rooms) {
    this.afterCommit(() => this.#call.services.sockets.emit(rooms, 'changed', { touched: this.#touched }));
  }

  disconnect(room) {
    this.afterCommit(() => this.#call.services.sockets.disconnect(room));
  }

  // Runs a job soon instead of at its next scheduled time.
  wake(jobName) {
    this.afterCommit(() => this.#call.services.jobs.wake(jobName));
  }

  // Counts against a rate limit that depends on more than the request. Call it outside a transaction.
  limit(limit, subject, points) {
    return this.#call.services.limiter.consume(limit, subject, points);
  }

  // May measure the whole workspace, and always does near its limit. Call it outside a transaction.
  bytesStored() {
    this.#call.readsUnseen = true;
    return this.#call.services.storage.bytesShownFor(this.workspace, this.now);
  }

  // Runs `work` with a context that can write. Its audit entries commit with it; its effects follow the commit.
  // With `isLong`, other workspaces write meanwhile, whenever `work` lets the event loop turn.
  async transact(work, { isLong } = {}) {
    if (this.inTransaction) return work(this);
    const { database } = this.#call.services;
    const finish = await database[isLong ? 'longTransaction' : 'transaction'](this.#turn, (db) =>
      this.#runIn(db, work),
    );
    return finish();
  }

  // Runs `work` as each of these contexts of `actingAs`, in that order and in one transaction.
  async transactAsEach(contexts, work) {
    const finishes = [];
    const turns = contexts.map((it) => it.#turn);
    await this.#call.services.database.jointTransaction(turns, async (db) => {
      for (const context of contexts) finishes.push(await context.#runIn(db, work));
    });
    for (const finish of finishes) finish();
  }

  get #turn() {
    const { declaration, caller } = this.#call;
    return (!declaration.movesSession && caller.workspace?.id) || 'accounts';
  }

  // Answers a function to call after the commit, which answers what `work` did.
  async #runIn(db, work) {
    const { services, declaration } = this.#call;
    const watched = services.watchTables(db);
    const inner = new Context(this.#call, watched.db);
    inner.inTransaction = true;
    inner.area = this.area;
    const outcome = await work(inner, watched.db);
    await tellOfEvents(inner, services.listeners, inner.#published);
    await inner.#flushAudit();
    for (const table of watched.read) this.#call.tables.read.add(table);
    // Taken before the bytes are counted, which is no news to any screen.
    const written = [...watched.written];
    if (inner.workspace) await services.storage.count(inner, declaration, this.#call.bytesRemembered);
    return () => {
      inner.inTransaction = false;
      inner.#tellStaffOf(written);
      for (const effect of inner.#afterCommit) effect();
      return outcome;
    };
  }

  // For the transaction whose result is the call's answer. That commits with it, so that a repeat after a crash gets
  // the same answer and does not run again.
  conclude(work, options) {
    return this.transact(async (tx, db) => {
      const result = await work(tx, db);
      await this.#call.keepAnswer?.(db, result);
      return result;
    }, options);
  }

  get hasAudited() {
    return this.#audits.length > 0;
  }

  async #flushAudit() {
    if (!this.hasAudited || !this.workspace) return;
    await writeAudit(this, this.#audits);
    // Whatever stores an amount is audited.
    if (!this.workspace.currencyFixed) await fixCurrencyOnceUsed(this.db);
  }

  #tellStaffOf(written) {
    const { services, declaration, tables } = this.#call;
    for (const table of written) tables.written.add(table);
    if (!this.workspace || written.length === 0) return;
    this.#touched = marksOf(this.config, this.workspace, written);
    // What people do unaudited is their own affair, such as reading a notification or sending a chat message.
    const isPersonal = this.user && !this.hasAudited && (declaration.audit === false || declaration.method === 'GET');
    if (!isPersonal) services.sockets.announceChange(`staff:${this.workspace.id}`, this.#touched);
  }
}
