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

// Each box carries its own heading, which so stays in view, and wraps where it would not fit.
// Without `onChange` the grid can only be read.
export function PermissionGrid({ value, onChange }) {
  const { t } = useTranslation('terms');
  const { role: own } = useMe();
  return (
    <View>
      {AREAS.map((area) => (
        <View key={area} className="border-t border-line pt-2">
          <Text variant="label" tone="title">
            {t(`module.${area}`)}
          </Text>
          <View className="flex-row flex-wrap gap-x-1">
            {ACTIONS.map((action) => (
              <Checkbox
                key={action}
                className="grow"
                label={`${t(`module.${area}`)}: ${t(`action.${action}`)}`}
                shortLabel={t(`action.${action}`)}
                disabled={!onChange || !roleAllows(own, area, action)}
                value={value[area]?.[action]}
                onChange={(isOn) =>
                  onChange({ ...value, [area]: toggled(value[area], action, isOn, roleAllows(own, area, 'view')) })
                }
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
