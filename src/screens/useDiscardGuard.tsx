import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { Dialog } from '@/components/base/Dialog';

interface DiscardGuard {
  /** Render this on the screen. */
  discardDialog: ReactElement;
  /** Lets the next navigation away pass without the question. */
  allowLeaving: () => void;
  /** Goes back without the question, after a save or a delete. */
  closeScreen: () => void;
}

/** Asks before the back button, Android's back or the iOS swipe discards unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  const keepEditing = (): void => setPendingAction(null);

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  function closeScreen(): void {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    allowLeaving,
    closeScreen,
    discardDialog: (
      <Dialog
        isVisible={pendingAction !== null}
        onClose={keepEditing}
        title="Discard your changes?"
        message="They haven’t been saved."
        actions={[
          { label: 'Keep editing', onPress: keepEditing },
          { label: 'Discard', variant: 'destructiveText', onPress: discardChanges },
        ]}
      />
    ),
  };
}
