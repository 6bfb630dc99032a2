import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, InlineList, ListScreen } from '@/components';
import { useAddEmployee } from './EmployeeListScreen';
import { EmployeeRow } from './EmployeeRow';
import { useEmployees } from './queries';

// Deeper levels stop moving right, so that names keep their room on a phone.
const INDENTED_LEVELS = 5;
const OPEN_LEVELS = 2;

function Reports({ managerId, depth, opening }) {
  return (
    <View className={depth <= INDENTED_LEVELS ? 'ml-2 border-l-2 border-line pl-2' : ''}>
      <InlineList
        query={useEmployees({ managerId })}
        renderItem={(employee) => <Branch {...{ employee, depth, opening }} />}
      />
    </View>
  );
}

// Each level is read when it opens, so the tree costs only what is shown.
function Branch({ employee, depth, opening }) {
  const { t } = useTranslation('hr');
  const { id, name, reportCount } = employee;
  const isOpen = reportCount > 0 && opening.isOpen(id, depth);
  const toggle = (
    <IconButton
      icon={isOpen ? 'chevron-up' : 'chevron-down'}
      label={t('reportsOf', { name })}
      aria-expanded={isOpen}
      onPress={() => opening.set(id, !isOpen)}
    />
  );
  return (
    <View className="gap-2">
      <EmployeeRow
        employee={employee}
        detail={reportCount ? t('reportCount', { count: reportCount }) : null}
        trailing={reportCount ? toggle : null}
      />
      {isOpen ? <Reports managerId={id} depth={depth + 1} opening={opening} /> : null}
    </View>
  );
}

export function HierarchyScreen() {
  const { t } = useTranslation('hr');
  const [chosen, choose] = useState({});
  const opening = {
    isOpen: (id, depth) => chosen[id] ?? depth < OPEN_LEVELS,
    set: (id, isOpen) => choose({ ...chosen, [id]: isOpen }),
  };
  return (
    <ListScreen
      cards
      {...useAddEmployee()}
      title={t('hierarchy')}
      exportable={false}
      query={useEmployees({ top: true })}
      renderItem={(employee) => <Branch key={employee.id} employee={employee} depth={0} opening={opening} />}
    />
  );
}
