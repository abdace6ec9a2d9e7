import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AccentProvider } from '@/components/AccentProvider';
import { AppButton } from '@/components/AppButton';
import { AppModal } from '@/components/AppModal';
import { AppText } from '@/components/AppText';
import { RADII } from '@/constants/theme';
import { formatCount } from '@/lib/text/formatCount';
import { clearHistory } from '@/store/historySlice';
import { useAppDispatch } from '@/store/hooks';
import { dismissMessage } from '@/store/messageSlice';

export function ClearHistoryButton({ entryCount }: { entryCount: number }) {
  const dispatch = useAppDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  function openDialog() {
    // A pending Undo would otherwise restore an entry to the cleared history.
    dispatch(dismissMessage());
    setIsDialogOpen(true);
  }

  function confirmClear() {
    closeDialog();
    dispatch(clearHistory());
  }

  return (
    <>
      <AppButton mode="text" label="Clear all" onPress={openDialog} />
      {isDialogOpen && (
        <AppModal onClose={closeDialog}>
          <Dialog visible onDismiss={closeDialog} style={styles.dialog}>
            <Dialog.Title>Clear all history?</Dialog.Title>
            <Dialog.Content>
              <AppText color="secondaryText">
                {formatCount(entryCount, 'calculation')} will be deleted. This cannot be undone.
              </AppText>
            </Dialog.Content>
            <Dialog.Actions style={styles.actions}>
              <AppButton mode="text" label="Cancel" onPress={closeDialog} />
              <AccentProvider accent="rose">
                <AppButton label="Clear" onPress={confirmClear} />
              </AccentProvider>
            </Dialog.Actions>
          </Dialog>
        </AppModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '86%', maxWidth: 400, borderRadius: RADII.xl },
  actions: { flexWrap: 'wrap' },
});
