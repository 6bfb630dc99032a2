import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

// Keeps rare fields behind a link until it is tapped or one of them `isUsed`. Emptying that field does not hide it again.
export function MoreOptions({ isUsed, title, children }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (isUsed && !isOpen) setOpen(true);
  if (isOpen) return children;
  return (
    <Button
      small
      variant="link"
      icon="options-outline"
      title={title ?? t('moreOptions')}
      onPress={() => setOpen(true)}
      className="-my-2 -ml-3 self-start"
    />
  );
}
