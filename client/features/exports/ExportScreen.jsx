import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportFileName } from '#domain/reportTable.js';
import { Button, Card, IconSquare, Notice, Screen, SwitchInput, Text } from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { useClosing } from '../periods/useClosing';
import { BasisPicker, useBasis } from '../reports/BasisPicker';
import { PeriodPicker, usePeriod } from '../reports/PeriodPicker';
import { seesBothSides } from './entries';
import { openPeriodArchive, openWorkspaceArchive } from './queries';

function ArchiveCard({ name, icon, variant, params = {}, open, children }) {
  const { t } = useTranslation('exporting');
  const { locale, today } = useFormat();
  const title = `${useMe().workspace.name} ${t(`${name}.file`)}`;
  const download = () => open(reportFileName(title, { ...params, today: today() }, 'zip'), params, locale);
  return (
    <Card outlined className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconSquare name={icon} tone="accent" />
        <Text variant="heading" className="shrink">
          {t(`${name}.title`)}
        </Text>
      </View>
      <Text variant="detail" tone="body">
        {t(`${name}.about`)}
      </Text>
      {children}
      <Button title={t(`${name}.button`)} icon="download-outline" variant={variant} writes onPress={download} />
    </Card>
  );
}

function PeriodCard() {
  const { t } = useTranslation('exporting');
  const { period, picker } = usePeriod('lastQuarter');
  const basis = useBasis();
  const [pdfs, setPdfs] = useState(true);
  const { offerToClose } = useClosing();
  const open = (...file) => openPeriodArchive(...file).then(() => offerToClose(period));
  return (
    <ArchiveCard name="period" icon="briefcase-outline" params={{ ...period, pdfs, basis: basis.value }} open={open}>
      <PeriodPicker {...picker} />
      <BasisPicker {...basis} />
      <SwitchInput label={t('period.pdfs')} value={pdfs} onChange={setPdfs} />
    </ArchiveCard>
  );
}

export function ExportScreen() {
  const { t } = useTranslation('exporting');
  const { role } = useMe();
  return (
    <Screen title={t('title')}>
      {seesBothSides(useCan()) ? <PeriodCard /> : null}
      {role?.isOwner ? (
        <ArchiveCard name="workspace" icon="archive-outline" variant="secondary" open={openWorkspaceArchive} />
      ) : null}
      <Notice tone="neutral" icon="download-outline" title={t('lists.title')} message={t('lists.about')} />
    </Screen>
  );
}
