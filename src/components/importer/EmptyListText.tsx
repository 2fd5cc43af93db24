import { View } from 'react-native';

import { Text } from '../common/Text';

export function EmptyListText({ message }: { message: string }) {
  return (
    <View className="p-6">
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
