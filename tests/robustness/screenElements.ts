import { screen } from '@testing-library/react-native';

import { AppButton } from '@/components/AppButton';
import { AppTextInput } from '@/components/AppTextInput';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode, type ToolMode } from '@/components/form/toolMode';
import type { Option } from '@/components/option';
import { Touchable } from '@/components/Touchable';

export type UserAction = () => void;

/** The calendar and clock pickers enter nothing that typing does not. */
const PICKER_LABEL_PATTERN = /^Pick /;

/** Returns the modes of the rendered ToolForm, or none for a custom screen. */
export function listModes(): readonly ToolMode[] {
  const form = screen.UNSAFE_queryByType(ToolForm);
  if (!form) return [];
  const { modes, fields, buildResult } = form.props;
  return modes ?? [createMode({ id: 'default', label: 'Default', fields, buildResult })];
}

/** Returns one action for each pair of a rendered text box and one of `texts`. */
export function listTypingActions(texts: readonly string[]): UserAction[] {
  return screen
    .UNSAFE_queryAllByType(AppTextInput)
    .flatMap(({ props }) =>
      texts
        .filter((text) => text.length <= props.characterLimit)
        .map((text) => () => props.onChangeText(text)),
    );
}

/** Returns one action for each option, switch and button. An option needs no open picker. */
export function listPressActions(): UserAction[] {
  const selections = screen.UNSAFE_root.findAll(({ props }) => props.options && props.onChange, {
    deep: false,
  });
  const selectionLabels = selections.map(({ props }) => props.label);
  const optionLabels = selections.flatMap(({ props }) => props.options.map(getOptionLabel));
  const buttons = [Touchable, AppButton]
    .flatMap((type) => screen.UNSAFE_root.findAllByType(type))
    .filter(({ props }) => !props.disabled && !PICKER_LABEL_PATTERN.test(props.label))
    .filter(({ props }) => ![...selectionLabels, ...optionLabels].includes(props.label));

  return [
    ...selections.flatMap(({ props }) =>
      props.options.map((option: Option) => () => props.onChange(option.value)),
    ),
    ...buttons.map(({ props }) => props.onPress),
  ];
}

function getOptionLabel({ label }: Option): string {
  return label;
}
