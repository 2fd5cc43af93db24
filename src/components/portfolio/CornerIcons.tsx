import { View } from 'react-native';

import { Icon, type IconName } from '../common/Icon';

/** Small signs in the corner of a photo. */
export function CornerIcons({ icons }: { icons: readonly (IconName | false)[] }) {
  return (
    <View className="absolute right-1 top-1 flex-row gap-1">
      {icons.map(
        (icon) =>
          icon && (
            <View key={icon} className="rounded-full bg-photo-scrim p-1">
              <Icon name={icon} size={14} color="white" />
            </View>
          ),
      )}
    </View>
  );
}
