import { Button, type ButtonAction } from '@tiledrop/ui';

/** Renders a text button that lines up with the text of a `TaskCard`. */
export function TaskButton(action: ButtonAction) {
  return (
    <Button
      {...action}
      variant="text"
      alignSelf="flex-start"
      marginStart="outset"
      marginBottom="outset"
    />
  );
}
