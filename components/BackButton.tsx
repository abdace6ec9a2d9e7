import { router } from 'expo-router';

import { HeaderButton } from './HeaderButton';

function navigateBack() {
  // A screen that a link opened has no previous screen.
  if (router.canGoBack()) router.back();
  else router.replace('/tools');
}

export function BackButton() {
  return <HeaderButton icon="chevron-back" label="Back" onPress={navigateBack} />;
}
