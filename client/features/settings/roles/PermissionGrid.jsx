import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIONS, AREAS, roleAllows } from '#domain/permissions.js';
import { Checkbox, Text } from '@/components';
import { useMe } from '@/store';

// Nothing can be done in a module that cannot be seen: any action brings view, and view takes the others with it.
function toggled(row, action, isOn, mayView) {
  if (!isOn && action === 'view') return {};
  return { ...row, view: row?.view || (isOn && mayView), [action]: isOn };
}

// Without `onChange` it can only be read.
export function PermissionGrid({ value, onChange }) {
  const { t } = useTranslation('terms');
  const { role: own } = useMe();
  return (
    <View>
      <View className="flex-row justify-end pb-1">
        {ACTIONS.map((action) => (
          <Text key={action} variant="caption" numberOfLines={1} className="w-14 text-center">
            {t(`action.${action}`)}
          </Text>
        ))}
      </View>
      {AREAS.map((area) => (
        <View key={area} className="flex-row items-center border-t border-line">
          <Text variant="detail" tone="title" className="flex-1">
            {t(`module.${area}`)}
          </Text>
          {ACTIONS.map((action) => (
            <Checkbox
              key={action}
              hideLabel
              className="w-14"
              label={`${t(`module.${area}`)}: ${t(`action.${action}`)}`}
              disabled={!onChange || !roleAllows(own, area, action)}
              value={value[area]?.[action]}
              onChange={(isOn) =>
                onChange({ ...value, [area]: toggled(value[area], action, isOn, roleAllows(own, area, 'view')) })
              }
            />
          ))}
        </View>
      ))}
    </View>
  );
}
