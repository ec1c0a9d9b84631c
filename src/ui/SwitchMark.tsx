import { Circle, XStack } from 'tamagui';

/** Shows the state of a row that is itself the switch, and so is a full-sized target. */
export function SwitchMark({ isOn }: { isOn: boolean }) {
  return (
    <XStack
      width={48}
      padding={3}
      borderRadius={14}
      justifyContent={isOn ? 'flex-end' : 'flex-start'}
      backgroundColor={isOn ? '$accent' : '$quiet'}
    >
      <Circle size={22} backgroundColor="$paper" />
    </XStack>
  );
}
