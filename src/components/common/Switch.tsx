import { View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Switch({ label, value, onChange }: SwitchProps) {
  return (
    <View className="min-h-11 justify-center">
      <PaperSwitch
        aria-label={label}
        value={value}
        hitSlop={12}
        onValueChange={(isOn) => void onChange(isOn)}
      />
    </View>
  );
}
