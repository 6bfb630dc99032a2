import { View } from 'react-native';
import { Content } from './Card';
import { Screen } from './Screen';
import { Text } from './Text';
import { Wordmark } from './Wordmark';

// The narrow column of sign-in and startup.
export function CenteredScreen({ title, message, children }) {
  return (
    <Screen>
      <View className="w-full max-w-form grow justify-center gap-3 self-center py-8">
        <Wordmark />
        <View className="gap-2 pb-3 pt-6">
          <Text variant="title" className="text-center">
            {title}
          </Text>
          <Content className="text-center web:text-balance">{message}</Content>
        </View>
        {children}
      </View>
    </Screen>
  );
}
