import { vars } from 'nativewind';
import { View } from 'react-native';

// Gives the theme's CSS variables other values for what is inside.
export const ColorScope = ({ variables, children }) => (
  <View key={JSON.stringify(variables)} style={[{ flex: 1 }, vars(variables)]}>
    {children}
  </View>
);
