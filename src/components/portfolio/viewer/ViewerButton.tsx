import { Icon, type IconName } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

interface ViewerButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A disc that shows on the viewer's black in either theme. */
export function ViewerButton({ icon, label, ...rest }: ViewerButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-full border border-neutral-fill"
      {...rest}
    >
      <Icon name={icon} size={22} color="white" />
    </Touchable>
  );
}
