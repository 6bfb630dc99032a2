import { sql } from 'kysely';

// Products could be archived while they had stock, which went on counting where nobody saw it.
export const up = ({ db }) =>
  sql`update items set archived = false, version = version + 1 where archived and exists (
    select 1 from "stockLevels" as levels
    where levels."itemId" = items.id and levels."workspaceId" = items."workspaceId" and quantity <> 0)`.execute(db);
