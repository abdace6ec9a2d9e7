import type { Settings } from '@/lib/settings/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, updateSettings } from '@/store/settingsSlice';

/** Returns the props that bind a control to the setting `name`. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state): Settings[Name] => selectSettings(state)[name]);

  function onChange(newValue: Settings[Name]) {
    dispatch(updateSettings({ [name]: newValue }));
  }

  return { value, onChange };
}
