import { View } from 'react-native';
import { Content } from './Card';
import { TONES } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Notice({ tone = 'neutral', icon, title, message, action, children, className = '' }) {
  const look = TONES[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      className={`flex-row gap-2 rounded-lg p-3 ${look.ground} ${className}`}
    >
      <Icon name={icon ?? look.icon} tone={look.text} />
      <View className="flex-1 gap-1">
        <Content variant="label" tone={look.text}>
          {title}
        </Content>
        <Content variant="detail" tone={look.text}>
          {message ?? children}
        </Content>
        {action ? <NoticeAction {...action} tone={look.text} /> : null}
      </View>
    </View>
  );
}

function NoticeAction({ label, tone, ...props }) {
  return (
    <Touchable {...props} className="-my-2.5 min-h-11 min-w-11 justify-center self-start">
      <Text variant="label" tone={tone} className="underline">
        {label}
      </Text>
    </Touchable>
  );
}
