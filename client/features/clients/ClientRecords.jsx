import { Button, InlineList } from '@/components';

// One of a client's lists. `create` is { label, href }: a button above the rows, or the empty list's own.
export function ClientRecords({ query, create, empty, renderItem }) {
  return (
    <>
      {create && query.items?.length > 0 ? (
        <Button small writes variant="outline" icon="add" title={create.label} href={create.href} />
      ) : null}
      <InlineList query={query} empty={{ ...empty, action: create }} renderItem={renderItem} />
    </>
  );
}
