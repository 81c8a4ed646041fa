import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { createStyles, spacing } from '../../theme';
import { Button } from './Button';
import { resolveDialog, useDialogStore } from './dialog';
import { Stack } from './Stack';
import { Text } from './Text';

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const request = useDialogStore(state => state.request);
  if (!request) {
    return null;
  }

  const cancelDialog = (): void => resolveDialog(false);
  const dialog = (
    <View style={styles.backdrop}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={request.title}
        onAccessibilityEscape={cancelDialog}
        style={styles.dialog}
      >
        <ScrollView
          contentContainerStyle={styles.texts}
          alwaysBounceVertical={false}
        >
          <Text role="heading" variant="subtitle">
            {request.title}
          </Text>
          {request.message ? (
            <Text variant="bodySecondary" color="textSecondary">
              {request.message}
            </Text>
          ) : null}
        </ScrollView>
        <Stack gap={spacing.xs}>
          <Button
            variant={request.destructive ? 'destructive' : 'primary'}
            label={request.confirmLabel ?? t('actions.confirm')}
            onPress={() => resolveDialog(true)}
          />
          <Button
            variant="tonal"
            label={request.cancelLabel ?? t('actions.cancel')}
            onPress={cancelDialog}
          />
        </Stack>
      </View>
    </View>
  );

  // iOS cannot present a Modal from the root while a sheet's Modal is presented.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{dialog}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelDialog}
    >
      {dialog}
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.overlay,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  texts: { gap: spacing.xs },
}));
