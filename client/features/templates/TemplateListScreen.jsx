import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '#domain/languages.js';
import { TEMPLATE_KINDS } from '#domain/schemas/mail.js';
import { Badge, ListRow, ListScreen, SegmentedTabs, useSearch } from '@/components';
import { useMe } from '@/store';
import { useSampleOf } from './Preview';
import { useTemplates } from './queries';

const LANGUAGE_TABS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
const ICONS = { email: 'mail-outline', notification: 'notifications-outline' };

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'subtitle', kind: 'text', heading: 'subject', flex: 4 },
  { key: 'badge', kind: 'badge', heading: null, flex: 1 },
];

function TemplateRow({ template }) {
  const { t } = useTranslation('templates');
  return (
    <ListRow
      icon={ICONS[template.kind]}
      title={template.name}
      subtitle={useSampleOf(template).subject}
      badge={template.isDefault ? null : <Badge tone="accent" label={t('edited')} />}
      href={`/templates/${template.id}`}
    />
  );
}

export function TemplateListScreen() {
  const { t } = useTranslation('templates');
  const { search, q } = useSearch();
  const [language, setLanguage] = useState(useMe().workspace.defaultLanguage);
  const [kind, setKind] = useState('');
  const kinds = [
    { value: '', label: t('all') },
    ...TEMPLATE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('terms:module.templates')}
      query={useTemplates({ q, kind, language })}
      search={search}
      exportable={false}
      pills={{ options: kinds, value: kind, onChange: setKind }}
      filters={<SegmentedTabs label={t('language')} options={LANGUAGE_TABS} value={language} onChange={setLanguage} />}
      columns={COLUMNS}
      renderItem={(template) => <TemplateRow template={template} />}
    />
  );
}
