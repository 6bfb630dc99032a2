import { View } from 'react-native';
import { Amount, Card, Icon, Text } from '@/components';

// A report's main figure, which opens the documents behind it.
export function Headline({ label, amount, about, href }) {
  return (
    <Card outlined href={href} className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        <Amount value={amount} variant="figure" />
        <Text variant="detail">{about}</Text>
      </View>
      {href ? <Icon name="chevron-forward" size={18} /> : null}
    </Card>
  );
}
