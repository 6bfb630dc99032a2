import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, MenuRow, PickerSheet, Screen, useSheet } from '@/components';
import { useCan, useMe } from '@/store';
import { useParties } from '../documents/queries';
import { readableReports, REPORT_MENU } from './catalogue';
import { statementHref } from './links';
import { statementSideOf } from './statementSide';

function useStatementParties(filters) {
  const can = useCan();
  const kind = can('invoices') ? (can('purchases') ? undefined : 'customer') : 'supplier';
  return useParties({ ...filters, kind });
}

export function ReportMenu() {
  const { t } = useTranslation('reports');
  const can = useCan();
  const parties = useSheet();
  const names = readableReports(can, useMe().workspace);
  if (names.length === 0) return <EmptyState icon="lock-closed-outline" title={t('reporting:noneForRole')} />;
  return (
    <View className="gap-2">
      {names.map((name) => (
        <MenuRow
          key={name}
          icon={REPORT_MENU[name].icon}
          label={t(`${name}.title`)}
          detail={t(`${name}.about`)}
          {...(name === 'statement' ? { onPress: parties.show } : { href: `/reports/${name}` })}
        />
      ))}
      <PickerSheet
        {...parties.props}
        title={t('reporting:whoseStatement')}
        useOptions={useStatementParties}
        onPick={(party) => router.push(statementHref(party.id, statementSideOf(party, can)))}
      />
    </View>
  );
}

export function ReportListScreen() {
  const { t } = useTranslation('reports');
  return (
    <Screen title={t('title')}>
      <ReportMenu />
    </Screen>
  );
}
